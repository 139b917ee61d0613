import { EXPORT_DIRECTORY, TAKE_DIRECTORY, type FileStore } from '../services';

export const TAKE_PATH = `${TAKE_DIRECTORY}/take.wav`;

/**
 * Removes the audio and the exported copies that earlier takes left in the cache. A failure is
 * not reported: nothing that the singer does depends on it, and the next launch tries again.
 */
export async function removeStaleFiles(files: FileStore): Promise<void> {
  await Promise.allSettled([files.remove(TAKE_DIRECTORY), files.remove(EXPORT_DIRECTORY)]);
}
