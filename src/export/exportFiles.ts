import { format } from 'date-fns/format';
import { EXPORT_DIRECTORY, type Services } from '../services';

export type ExportMethod = 'save' | 'share';

export type ExportOutcome =
  /** `fileNames` are the names at the destination. */
  | { status: 'saved' | 'shared'; fileNames: string[] }
  /** The platform does not report the outcome of the share. */
  | { status: 'unknown' }
  | { status: 'cancelled' }
  | { status: 'failed'; cause: 'write' | ExportMethod };

export interface ExportRequest {
  method: ExportMethod;
  mimeType: string;
  files: { name: string; write(path: string): Promise<void> }[];
  /** Once aborted, no system sheet opens. A sheet that is already open is not affected. */
  signal: AbortSignal;
}

export type ExportServices = Pick<Services, 'files' | 'fileExporter' | 'createId'>;

/** The local date of `isoTime`, as used in file names: "2024-05-03". */
export function formatFileDate(isoTime: string): string {
  return format(new Date(isoTime), 'yyyy-MM-dd');
}

async function writeAndSend(
  { fileExporter }: ExportServices,
  { method, mimeType, files, signal }: ExportRequest,
  directory: string,
): Promise<ExportOutcome> {
  const paths = files.map(file => `${directory}/${file.name}`);
  try {
    for (const [index, file] of files.entries()) {
      await file.write(paths[index]);
    }
  } catch {
    return signal.aborted ? { status: 'cancelled' } : { status: 'failed', cause: 'write' };
  }
  if (signal.aborted) {
    return { status: 'cancelled' };
  }
  try {
    if (method === 'save') {
      return await fileExporter.save(paths, mimeType);
    }
    const status = await fileExporter.share(paths, mimeType);
    return status === 'completed'
      ? { status: 'shared', fileNames: files.map(file => file.name) }
      : { status };
  } catch {
    return { status: 'failed', cause: method };
  }
}

/**
 * Writes the files to the cache, passes them to the system's save or share sheet and removes them.
 * They stay after an `unknown` outcome, since the receiving app may read them later. Never rejects.
 */
export async function exportFiles(
  services: ExportServices,
  request: ExportRequest,
): Promise<ExportOutcome> {
  // A directory per export keeps it from changing the files of an earlier `unknown` share.
  const directory = `${EXPORT_DIRECTORY}/${services.createId()}`;
  const outcome = await writeAndSend(services, request, directory);
  if (outcome.status !== 'unknown') {
    // Files that cannot be removed now are removed at the next take or launch.
    await Promise.allSettled([services.files.remove(directory)]);
  }
  return outcome;
}
