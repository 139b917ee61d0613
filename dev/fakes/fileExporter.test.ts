import { createFakeFileExporter } from './fileExporter';

const files = { readFile: () => Uint8Array.of(1) };

test('a second save of one name gets a suffix', async () => {
  const exporter = createFakeFileExporter(files);

  await exporter.save(['export/low.wav'], 'audio/wav');
  await exporter.save(['export/low.wav'], 'audio/wav');

  expect(exporter.savedFiles.map(file => file.name)).toEqual(['low.wav', 'low (1).wav']);
});

test('a cancelled share delivers no file', async () => {
  const exporter = createFakeFileExporter(files);
  exporter.shareOutcome = 'cancelled';

  await exporter.share(['export/card.png'], 'image/png');

  expect(exporter.sharedFiles).toEqual([]);
});
