import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';

/** Libraries and the system also write to the cache, so the app has its own subdirectory. */
const ROOT_DIRECTORY = `${CachesDirectoryPath}/ambitus`;

export function getAbsolutePath(path: string): string {
  return `${ROOT_DIRECTORY}/${path}`;
}

export function getFileUri(path: string): string {
  return `file://${getAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`;
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}
