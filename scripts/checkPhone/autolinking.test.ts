import path from 'node:path';
import { checkAutolinking, readLinkedPackages } from './autolinking';
import { createDirectory, PROJECT_ROOT } from './fixtures';

const root = createDirectory({
  'node_modules/@scope/native/Native.podspec': '',
  'node_modules/@scope/native/android/build.gradle': '',
  'node_modules/parent/node_modules/@scope/native/Native.podspec': '',
  'node_modules/android-only/android/build.gradle.kts': '',
  'node_modules/pure/index.js': '',
  'node_modules/react-native/React.podspec': '',
});
const NATIVE_SOURCE = 'node_modules/@scope/native/src/index.ts';
const NATIVE_PROBLEM = '@scope/native is in the bundle, but its native module is not linked.';
const linkedPackages = new Map([['@scope/native', path.join(root, 'node_modules/@scope/native')]]);

describe('checkAutolinking', () => {
  it.each(['ios', 'android'] as const)('reports a native package not linked on %s', platform => {
    expect(checkAutolinking(root, platform, [NATIVE_SOURCE], new Map())).toEqual([NATIVE_PROBLEM]);
  });

  it('accepts a linked package', () => {
    expect(checkAutolinking(root, 'ios', [NATIVE_SOURCE], linkedPackages)).toEqual([]);
  });

  it('reports a second copy of a linked package', () => {
    const sources = [NATIVE_SOURCE, `node_modules/parent/${NATIVE_SOURCE}`];

    expect(checkAutolinking(root, 'ios', sources, linkedPackages)).toEqual([NATIVE_PROBLEM]);
  });

  it.each([
    'src/App.tsx',
    'node_modules/pure/index.js',
    'node_modules/android-only/index.js',
    'node_modules/react-native/index.js',
  ])('needs no iOS link for %s', source => {
    expect(checkAutolinking(root, 'ios', [source], new Map())).toEqual([]);
  });
});

describe('readLinkedPackages', () => {
  it.each([
    ['android', true],
    ['ios', false],
  ] as const)('on %s includes react-native-file-access: %s', (platform, expected) => {
    expect(readLinkedPackages(PROJECT_ROOT, platform).has('react-native-file-access')).toBe(
      expected,
    );
  });
});
