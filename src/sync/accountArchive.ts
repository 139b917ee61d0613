import { EXPORT_DIRECTORY, type Services, type ShareOutcome } from '../services';
import type { SessionApi } from './apiClient';
import { ApiError } from './apiError';

const ARCHIVE_PATH = `${EXPORT_DIRECTORY}/ambitus-data.zip`;
const POLL_INTERVAL_MS = 500;
const MAX_POLL_COUNT = 120;

/** Has the server build the account's archive, and downloads it. */
export async function fetchArchive(api: SessionApi): Promise<Uint8Array> {
  let job = await api.createExport();
  for (let pollCount = 0; job.status === 'pending'; pollCount++) {
    if (pollCount === MAX_POLL_COUNT) {
      throw new ApiError('timeout', `Export ${job.id} is still pending after ${pollCount} polls`);
    }
    if (pollCount > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    job = await api.getExport(job.id);
  }
  if (job.status === 'failed') {
    throw new ApiError('internal_error', `Export ${job.id} failed`);
  }
  return api.downloadExport(job.id);
}

export async function shareArchive(
  archive: Uint8Array,
  { files, fileExporter }: Pick<Services, 'files' | 'fileExporter'>,
): Promise<ShareOutcome> {
  let outcome: ShareOutcome | undefined;
  try {
    await files.write(ARCHIVE_PATH, archive);
    outcome = await fileExporter.share([ARCHIVE_PATH], 'application/zip');
    return outcome;
  } finally {
    // With an unknown outcome the receiving app may read the file later.
    if (outcome !== 'unknown') {
      await files.remove(ARCHIVE_PATH);
    }
  }
}
