import { pickDirectory } from '@react-native-documents/picker';
import { AndroidScoped, FileSystem } from 'react-native-file-access';
import type { FileExporter } from '../services';
import { getAbsolutePath, getFileName } from './cachePaths';
import { openSaveDialog, openShareSheet, toSaveOutcome } from './systemSheets';
import { getUnusedFileNames } from './unusedFileNames';

async function copyToPickedDirectory(paths: string[]): Promise<string[]> {
  const { uri } = await pickDirectory({ requestLongTermAccess: false });
  const fileNames = getUnusedFileNames(paths.map(getFileName), await FileSystem.ls(uri));
  for (const [index, path] of paths.entries()) {
    await FileSystem.cp(getAbsolutePath(path), AndroidScoped.appendPath(uri, fileNames[index]));
  }
  return fileNames;
}

export const fileExporter: FileExporter = {
  async share(paths, mimeType) {
    // Android reports many completed shares as cancelled, and the target reads the files later.
    await openShareSheet(paths, mimeType);
    return 'unknown';
  },

  // The save dialog takes only one file, but unlike the directory picker it can write to Downloads.
  // It adds its own suffix on a name clash.
  save: (paths, mimeType) =>
    toSaveOutcome(
      paths.length === 1
        ? openSaveDialog(paths, { mimeType, fileName: getFileName(paths[0]) })
        : copyToPickedDirectory(paths),
    ),
};
