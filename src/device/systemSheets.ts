import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
  type SaveDocumentsOptions,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { SaveOutcome } from '../services';
import { getFileName, getFileUri } from './cachePaths';

/** Resolves to whether the platform reports the share as completed. */
export async function openShareSheet(paths: string[], mimeType: string): Promise<boolean> {
  const urls = paths.map(getFileUri);
  // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
  const files = urls.length === 1 ? { url: urls[0] } : { urls };
  const result = await Share.open({ ...files, type: mimeType, failOnCancel: false });
  return result.success;
}

/** Resolves to the file names at the destination. */
export async function openSaveDialog(
  paths: string[],
  options: Omit<SaveDocumentsOptions, 'sourceUris'>,
): Promise<string[]> {
  const documents = await saveDocuments({ ...options, sourceUris: paths.map(getFileUri) });
  return documents.map((document, index) => {
    if (document.error) {
      throw new Error(`Saving ${paths[index]} failed: ${document.error}`);
    }
    return document.name ?? getFileName(paths[index]);
  });
}

/** The document picker reports a cancellation as a rejection. */
export async function toSaveOutcome(fileNames: Promise<string[]>): Promise<SaveOutcome> {
  try {
    return { status: 'saved', fileNames: await fileNames };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return { status: 'cancelled' };
    }
    throw error;
  }
}
