import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { compareSets } from './compareSets';
import type { LinkedPackages } from './types';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
];

interface Manifest {
  'uses-permission'?: { 'android:name': string; 'tools:node'?: string }[];
  application?: { 'android:allowBackup'?: string };
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: tagName => tagName === 'uses-permission',
});

function readManifest(filePath: string): Manifest {
  return parser.parse(fs.readFileSync(filePath, 'utf8'), true).manifest;
}

/** Merges the permissions of the app and its linked packages. Maven dependencies are not read. */
function mergePermissions(appManifest: Manifest, linkedPackages: LinkedPackages): string[] {
  const libraryManifests = [...linkedPackages.values()]
    .map(packageRoot => path.join(packageRoot, 'android/src/main/AndroidManifest.xml'))
    .filter(filePath => fs.existsSync(filePath))
    .map(readManifest);
  const removedNames = (appManifest['uses-permission'] ?? [])
    .filter(permission => permission['tools:node'] === 'remove')
    .map(permission => permission['android:name']);
  return [appManifest, ...libraryManifests]
    .flatMap(manifest => manifest['uses-permission'] ?? [])
    .map(permission => permission['android:name'])
    .filter(name => !removedNames.includes(name));
}

export function checkAndroidProject(root: string, linkedPackages: LinkedPackages): string[] {
  const manifest = readManifest(path.join(root, 'android/app/src/main/AndroidManifest.xml'));
  const permissions = mergePermissions(manifest, linkedPackages);
  const problems = compareSets('Merged permissions', permissions, EXPECTED_PERMISSIONS);
  if (manifest.application?.['android:allowBackup'] !== 'false') {
    problems.push('android:allowBackup is not "false".');
  }
  return problems;
}
