import type { FileExporter } from '../services';
import { openSaveDialog, openShareSheet, toSaveOutcome } from './systemSheets';

/** The iOS implementation. Android bundles resolve fileExporter.android.ts instead. */
export const fileExporter: FileExporter = {
  async share(paths, mimeType) {
    return (await openShareSheet(paths, mimeType)) ? 'completed' : 'cancelled';
  },

  // Without `copy` the picker moves the files. It handles a name clash itself.
  save: paths => toSaveOutcome(openSaveDialog(paths, { copy: true })),
};
