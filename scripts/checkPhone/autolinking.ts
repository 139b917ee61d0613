import fs from 'node:fs';
import path from 'node:path';
import { runReactNative } from './runCommand';
import type { LinkedPackages, Platform } from './types';

interface CliConfig {
  dependencies: Record<string, { root: string; platforms: Record<Platform, object | null> }>;
}

/** Captures the directory and the name of the innermost package that holds a source file. */
const PACKAGE_SOURCE = /^(.*node_modules\/((?:@[^/]+\/)?[^/]+))\//;

export function readLinkedPackages(root: string, platform: Platform): LinkedPackages {
  const config: CliConfig = JSON.parse(runReactNative(['config'], { cwd: root }));
  return new Map(
    Object.entries(config.dependencies)
      .filter(([, dependency]) => dependency.platforms[platform])
      .map(([name, dependency]) => [name, dependency.root]),
  );
}

function hasNativeCode(packageRoot: string, platform: Platform): boolean {
  const projectFile = platform === 'ios' ? /\.podspec$/ : /^build\.gradle(\.kts)?$/;
  const directories = platform === 'ios' ? ['.', 'ios'] : ['android'];
  return directories
    .map(directory => path.join(packageRoot, directory))
    .filter(directory => fs.existsSync(directory))
    .some(directory => fs.readdirSync(directory).some(name => projectFile.test(name)));
}

/** Reports each package whose JavaScript is among `sources` but whose native code is not linked. */
export function checkAutolinking(
  root: string,
  platform: Platform,
  sources: string[],
  linkedPackages: LinkedPackages,
): string[] {
  const bundledPackages = new Map<string, string>();
  for (const source of sources) {
    const [, directory, name] = PACKAGE_SOURCE.exec(source) ?? [];
    // The Podfile and Gradle link React Native itself.
    if (name && name !== 'react-native') {
      bundledPackages.set(path.join(root, directory), name);
    }
  }
  return [...bundledPackages]
    .filter(([packageRoot]) => hasNativeCode(packageRoot, platform))
    .filter(([packageRoot, name]) => linkedPackages.get(name) !== packageRoot)
    .map(([, name]) => `${name} is in the bundle, but its native module is not linked.`);
}
