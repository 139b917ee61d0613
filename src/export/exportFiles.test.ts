import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { exportFiles, formatFileDate, type ExportMethod } from './exportFiles';

let services: FakeServices;

function exportNote(method: ExportMethod, signal = new AbortController().signal) {
  const write = (path: string) => services.files.write(path, Uint8Array.of(7));
  return exportFiles(services, {
    method,
    signal,
    mimeType: 'text/plain',
    files: [{ name: 'note.txt', write }],
  });
}

beforeEach(() => {
  services = createFakeServices();
});

test.each([
  [0, 5],
  [23, 55],
])('a file date is the local date at %i:%i', (hour, minute) => {
  expect(formatFileDate(new Date(2024, 4, 3, hour, minute).toISOString())).toBe('2024-05-03');
});

test('a cancelled share leaves no file', async () => {
  services.fileExporter.shareOutcome = 'cancelled';

  expect(await exportNote('share')).toEqual({ status: 'cancelled' });
  expect(services.files.listPaths()).toEqual([]);
});

test('a failed share leaves no file', async () => {
  services.fileExporter.failOnce('share');

  expect(await exportNote('share')).toEqual({ status: 'failed', cause: 'share' });
  expect(services.files.listPaths()).toEqual([]);
});

test('a later export keeps the files of a share with an unknown outcome', async () => {
  services.fileExporter.shareOutcome = 'unknown';
  await exportNote('share');
  const sharedPaths = services.files.listPaths();

  await exportNote('save');

  expect(sharedPaths).toHaveLength(1);
  expect(services.files.listPaths()).toEqual(sharedPaths);
});

test('a failed clean-up does not fail the export', async () => {
  services.files.failOnce('remove');

  expect(await exportNote('save')).toEqual({ status: 'saved', fileNames: ['note.txt'] });
});

test('a write that fails after an abort counts as cancelled', async () => {
  services.files.failOnce('write');

  expect(await exportNote('save', AbortSignal.abort())).toEqual({ status: 'cancelled' });
});
