export interface ByteRange {
  position: number;
  length: number;
}

/** Files in the app's cache. Every path is relative to a cache directory that only the app uses. */
export interface FileStore {
  /** Creates or replaces a file, and creates its parent directories. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces bytes of an existing file from `position`, and keeps the rest. */
  overwrite(path: string, bytes: Uint8Array, position: number): Promise<void>;
  /** Appends `range` of the file at `sourcePath` to the existing file at `path`. */
  appendRange(path: string, sourcePath: string, range: ByteRange): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is not an error. */
  remove(path: string): Promise<void>;
}

/**
 * `unknown` means that the platform does not report the outcome and that the receiving app may
 * still read the files later.
 */
export type ShareOutcome = 'completed' | 'cancelled' | 'unknown';
export type SaveOutcome = { status: 'saved'; fileNames: string[] } | { status: 'cancelled' };

/** Hands FileStore files to a destination that the user picks. Both methods reject on failure. */
export interface FileExporter {
  share(paths: string[], mimeType: string): Promise<ShareOutcome>;
  /** Copies the files and overwrites none. `fileNames` are the names at the destination. */
  save(paths: string[], mimeType: string): Promise<SaveOutcome>;
}

/** Holds the WAV file of the current take. */
export const TAKE_DIRECTORY = 'take';
/** Holds the copies that are handed to FileExporter: clips, share cards and account archives. */
export const EXPORT_DIRECTORY = 'export';
