const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '../..');

/** In a browser the platform is react-native-web. No other module is replaced. */
const PLATFORM_MODULES = new Map([
  ['react-native', 'react-native-web'],
  ['react-native/Libraries/Image/AssetRegistry', 'react-native-web/dist/modules/AssetRegistry'],
]);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    // Test runs create and delete directories in build/, which the file watcher need not follow.
    blockList: [new RegExp(`^${path.join(projectRoot, 'build').replace(/\W/g, '\\$&')}[/\\\\]`)],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        PLATFORM_MODULES.get(moduleName) ?? moduleName,
        platform,
      ),
  },
  // React Native's start-up modules and polyfills expect a native runtime.
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
};

module.exports = mergeConfig(getDefaultConfig(projectRoot), config);
