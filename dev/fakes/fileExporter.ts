import type { FileExporter, SaveOutcome, ShareOutcome } from '../../src/services';
import { createFaults, type FaultControls } from './faults';
import type { FakeFileStore } from './fileStore';

export interface ExportedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FakeFileExporter extends FileExporter, FaultControls<keyof FileExporter> {
  /** How the user ends the next share sheets. */
  shareOutcome: ShareOutcome;
  /** How the user ends the next directory pickers. */
  saveStatus: SaveOutcome['status'];
  sharedFiles: ExportedFile[];
  /** The content of the directory that the user picks. */
  savedFiles: ExportedFile[];
}

function findUnusedName(name: string, files: ExportedFile[]): string {
  const usedNames = new Set(files.map(file => file.name));
  let candidate = name;
  for (let suffix = 1; usedNames.has(candidate); suffix++) {
    candidate = name.replace(/(\.[^.]*)?$/, ` (${suffix})$1`);
  }
  return candidate;
}

/** `onExport` receives each file that is shared or saved. */
export function createFakeFileExporter(
  files: Pick<FakeFileStore, 'readFile'>,
  onExport?: (file: ExportedFile) => void,
): FakeFileExporter {
  const { controls, applyFault } = createFaults<keyof FileExporter>('fileExporter');

  const readFiles = (paths: string[], mimeType: string): ExportedFile[] =>
    paths.map(path => ({
      name: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      bytes: files.readFile(path),
    }));

  const exporter: FakeFileExporter = {
    ...controls,
    shareOutcome: 'completed',
    saveStatus: 'saved',
    sharedFiles: [],
    savedFiles: [],
    async share(paths, mimeType) {
      await applyFault('share');
      const sourceFiles = readFiles(paths, mimeType);
      if (exporter.shareOutcome !== 'cancelled') {
        exporter.sharedFiles.push(...sourceFiles);
        sourceFiles.forEach(file => onExport?.(file));
      }
      return exporter.shareOutcome;
    },
    async save(paths, mimeType) {
      await applyFault('save');
      if (exporter.saveStatus === 'cancelled') {
        return { status: 'cancelled' };
      }
      const fileNames: string[] = [];
      for (const file of readFiles(paths, mimeType)) {
        const savedFile = { ...file, name: findUnusedName(file.name, exporter.savedFiles) };
        exporter.savedFiles.push(savedFile);
        fileNames.push(savedFile.name);
        onExport?.(savedFile);
      }
      return { status: 'saved', fileNames };
    },
  };
  return exporter;
}
