import fs from 'node:fs';
import path from 'node:path';
import { createDirectory, PROJECT_ROOT, readProjectFile } from './fixtures';
import { checkIosProject } from './iosProject';

const INFO_PLIST = 'ios/Ambitus/Info.plist';
const PODFILE = 'ios/Podfile';
const XCODE_PROJECT = 'ios/Ambitus.xcodeproj/project.pbxproj';
const MICROPHONE_ENTRY = /<key>NSMicrophoneUsageDescription<\/key>\s*<string>.*<\/string>/;

/** Checks a copy of the project in which one file is edited. */
function checkEditedProject(filePath: string, pattern: RegExp | string, replacement: string) {
  const files: Record<string, string> = {};
  for (const name of fs.readdirSync(path.join(PROJECT_ROOT, 'assets/fonts'))) {
    files[`assets/fonts/${name}`] = '';
  }
  for (const projectFile of [INFO_PLIST, PODFILE, XCODE_PROJECT]) {
    files[projectFile] = readProjectFile(projectFile);
  }
  files[filePath] = files[filePath].replace(pattern, replacement);
  return checkIosProject(createDirectory(files));
}

it('accepts the project', () => {
  expect(checkIosProject(PROJECT_ROOT)).toEqual([]);
});

it('reports a missing usage string', () => {
  expect(checkEditedProject(INFO_PLIST, MICROPHONE_ENTRY, '')).toEqual([
    'Info.plist usage strings: NSMicrophoneUsageDescription is missing.',
  ]);
});

it('reports an empty usage string', () => {
  const entry = '<key>NSMicrophoneUsageDescription</key><string></string>';

  expect(checkEditedProject(INFO_PLIST, MICROPHONE_ENTRY, entry)).toEqual([
    'NSMicrophoneUsageDescription is empty.',
  ]);
});

it('reports a usage string for a capability that the app does not use', () => {
  const entries = '$&<key>NSCameraUsageDescription</key><string>Camera</string>';

  expect(checkEditedProject(INFO_PLIST, MICROPHONE_ENTRY, entries)).toEqual([
    'Info.plist usage strings: NSCameraUsageDescription is not expected.',
  ]);
});

it('reports a commented-out permission handler', () => {
  expect(checkEditedProject(PODFILE, 'setup_permissions', '# setup_permissions')).toEqual([
    'Podfile setup_permissions: Microphone is missing.',
  ]);
});

it('reports a font that Info.plist does not register', () => {
  expect(checkEditedProject(INFO_PLIST, '<string>Inter-Bold.ttf</string>', '')).toEqual([
    'Info.plist UIAppFonts: Inter-Bold.ttf is missing.',
  ]);
});

it('reports a font that Xcode does not copy', () => {
  expect(checkEditedProject(XCODE_PROJECT, '/* Inter-Bold.ttf in Resources */,', '')).toEqual([
    'Xcode resources: Inter-Bold.ttf is missing.',
  ]);
});
