import fs from 'node:fs';
import path from 'node:path';
import { runCommand, runReactNative } from './runCommand';
import type { Platform } from './types';

/** The .invalid domain never resolves. These bundles are inspected, not shipped. */
export const CHECK_API_URL = 'https://api.ambitus.invalid';

const HERMES_COMPILER_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const DEVELOPMENT_SOURCE = /^(dev|test)\/|(^|\/)node_modules\/react-native-web\//;

export interface Bundle {
  filePath: string;
  /** The bundled files, relative to the project root, with forward slashes. */
  sources: string[];
}

export function buildBundle(root: string, platform: Platform, outputDirectory: string): Bundle {
  const filePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${filePath}.map`;
  runReactNative(
    [
      'bundle',
      ...['--platform', platform, '--entry-file', 'index.js'],
      // As in Xcode and Gradle, which leave minification to the Hermes compiler.
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', filePath, '--sourcemap-output', sourceMapPath],
      ...['--assets-dest', path.join(outputDirectory, `${platform}-assets`)],
    ],
    {
      cwd: root,
      // Metro keeps its cache in TMPDIR. CHECK_API_URL must not enter the cache of other builds.
      env: { ...process.env, AMBITUS_API_URL: CHECK_API_URL, TMPDIR: outputDirectory },
    },
  );

  const { sources }: { sources: string[] } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  return {
    filePath,
    sources: sources.map(source => path.relative(root, source).replaceAll(path.sep, '/')),
  };
}

export function checkSources({ sources }: Bundle): string[] {
  return sources
    .filter(source => DEVELOPMENT_SOURCE.test(source))
    .map(source => `${source} is in the bundle.`);
}

export function checkApiUrl({ filePath }: Bundle): string[] {
  return fs.readFileSync(filePath, 'utf8').includes(CHECK_API_URL)
    ? []
    : ['The bundle does not contain AMBITUS_API_URL.'];
}

/** Throws if Hermes cannot compile the bundle. */
export function compileBytecode({ filePath }: Bundle): void {
  const compiler = HERMES_COMPILER_BY_HOST[process.platform];
  if (!compiler) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}.`);
  }
  const packageRoot = path.dirname(require.resolve('hermes-compiler/package.json'));
  runCommand(path.join(packageRoot, 'hermesc', compiler), [
    ...['-emit-binary', '-O', '-w'],
    ...['-out', `${filePath}.hbc`, filePath],
  ]);
}
