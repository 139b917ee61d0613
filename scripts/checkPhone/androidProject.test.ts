import { checkAndroidProject } from './androidProject';
import { createDirectory, PROJECT_ROOT, readProjectFile } from './fixtures';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

function checkEditedManifest(pattern: RegExp | string, replacement: string) {
  const manifest = readProjectFile(MANIFEST_PATH).replace(pattern, replacement);
  return checkAndroidProject(createDirectory({ [MANIFEST_PATH]: manifest }), new Map());
}

function checkWithLibraryPermission(name: string) {
  const libraryRoot = createDirectory({
    'android/src/main/AndroidManifest.xml': `<manifest><uses-permission android:name="${name}" /></manifest>`,
  });
  return checkAndroidProject(PROJECT_ROOT, new Map([['library', libraryRoot]]));
}

it('reports a missing permission', () => {
  expect(checkEditedManifest(/<uses-permission [^>]*RECORD_AUDIO[^>]*>/, '')).toEqual([
    'Merged permissions: android.permission.RECORD_AUDIO is missing.',
  ]);
});

it('reports a permission that a library adds', () => {
  expect(checkWithLibraryPermission('android.permission.CAMERA')).toEqual([
    'Merged permissions: android.permission.CAMERA is not expected.',
  ]);
});

it("accepts a library's permission that the app removes", () => {
  expect(checkWithLibraryPermission('android.permission.WRITE_EXTERNAL_STORAGE')).toEqual([]);
});

it('reports enabled backups', () => {
  expect(checkEditedManifest('allowBackup="false"', 'allowBackup="true"')).toEqual([
    'android:allowBackup is not "false".',
  ]);
});

it('throws for a malformed manifest', () => {
  expect(() => checkEditedManifest('</application>', '')).toThrow(
    "Expected closing tag 'application'",
  );
});
