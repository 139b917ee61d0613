module.exports = {
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,dev,scripts,test}/**/*.test.ts'],
      // Global lookups are slow in Jest's sandbox, and signal processing calls Math per sample.
      sandboxInjectedGlobals: ['Math'],
    },
  ],
};
