import fs from 'node:fs';
import path from 'node:path';
import { buildBundle, CHECK_API_URL, checkApiUrl, checkSources, compileBytecode } from './bundle';
import { createDirectory } from './fixtures';

function createBundle(code: string) {
  return {
    filePath: path.join(createDirectory({ 'ios.bundle': code }), 'ios.bundle'),
    sources: [],
  };
}

describe('buildBundle', () => {
  it('throws when the bundler fails', () => {
    const emptyProject = createDirectory({});

    expect(() => buildBundle(emptyProject, 'ios', emptyProject)).toThrow('exited with 1');
  });
});

describe('checkSources', () => {
  it.each([
    'dev/preview/main.tsx',
    'test/fakes/FakePcmSource.ts',
    'node_modules/react-native-web/dist/index.js',
    'node_modules/library/node_modules/react-native-web/dist/index.js',
  ])('reports %s', source => {
    expect(checkSources({ filePath: '', sources: ['index.js', source] })).toEqual([
      `${source} is in the bundle.`,
    ]);
  });

  it.each([
    'src/device/haptics.ts',
    'node_modules/library/dev/index.js',
    'node_modules/react-native-webview/index.js',
  ])('accepts %s', source => {
    expect(checkSources({ filePath: '', sources: [source] })).toEqual([]);
  });
});

describe('checkApiUrl', () => {
  it('accepts a bundle with the inlined URL', () => {
    expect(checkApiUrl(createBundle(`connect("${CHECK_API_URL}");`))).toEqual([]);
  });

  it('reports a bundle in which the placeholder remains', () => {
    expect(checkApiUrl(createBundle('connect(__RELEASE_API_URL__);'))).toEqual([
      'The bundle does not contain AMBITUS_API_URL.',
    ]);
  });
});

describe('compileBytecode', () => {
  it('writes bytecode for a valid bundle', () => {
    const bundle = createBundle('var answer = 1;');

    compileBytecode(bundle);

    expect(fs.statSync(`${bundle.filePath}.hbc`).size).toBeGreaterThan(0);
  });

  it('throws for syntax that Hermes does not compile', () => {
    const bundle = createBundle('var url = import.meta.url;');

    expect(() => compileBytecode(bundle)).toThrow('import.meta');
  });
});
