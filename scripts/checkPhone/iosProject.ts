import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { compareSets } from './compareSets';

/** The share sheet's Save Image action needs both photo library keys. */
const EXPECTED_USAGE_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_PERMISSION_HANDLERS = ['Microphone'];
/** The icon library's pod copies this font into the app. */
const ICON_FONT = 'Lucide.ttf';

type InfoPlist = Record<string, unknown> & { UIAppFonts?: string[] };

function checkUsageStrings(info: InfoPlist): string[] {
  const usageKeys = Object.keys(info).filter(key => key.endsWith('UsageDescription'));
  return [
    ...compareSets('Info.plist usage strings', usageKeys, EXPECTED_USAGE_KEYS),
    ...usageKeys.filter(key => String(info[key]).trim() === '').map(key => `${key} is empty.`),
  ];
}

function checkPermissionHandlers(podfile: string): string[] {
  const list = /^setup_permissions\(\[([^\]]*)\]\)/m.exec(podfile)?.[1] ?? '';
  const handlers = list.match(/\w+/g) ?? [];
  return compareSets('Podfile setup_permissions', handlers, EXPECTED_PERMISSION_HANDLERS);
}

function checkFonts(fontNames: string[], info: InfoPlist, xcodeProject: string): string[] {
  const copiedNames = xcodeProject.match(/\S+\.ttf(?= in Resources \*\/,)/g) ?? [];
  return [
    ...compareSets('Info.plist UIAppFonts', info.UIAppFonts ?? [], [...fontNames, ICON_FONT]),
    ...compareSets('Xcode resources', copiedNames, fontNames),
  ];
}

export function checkIosProject(root: string): string[] {
  const readFile = (filePath: string) => fs.readFileSync(path.join(root, filePath), 'utf8');
  const info = plist.parse(readFile('ios/Ambitus/Info.plist')) as InfoPlist;
  const fontNames = fs
    .readdirSync(path.join(root, 'assets/fonts'))
    .filter(name => name.endsWith('.ttf'));
  return [
    ...checkUsageStrings(info),
    ...checkPermissionHandlers(readFile('ios/Podfile')),
    ...checkFonts(fontNames, info, readFile('ios/Ambitus.xcodeproj/project.pbxproj')),
  ];
}
