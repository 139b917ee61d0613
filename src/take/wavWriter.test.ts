import { WaveFile } from 'wavefile';
import { createFakeFileStore } from '../../dev/fakes/fileStore';
import { createWavWriter } from './wavWriter';

const PATH = 'take/take.wav';

function createRamp(sampleCount: number) {
  return Int16Array.from({ length: sampleCount }, (_, index) => (index % 60000) - 30000);
}

async function createOpenWriter() {
  const files = createFakeFileStore();
  const writer = createWavWriter(files, PATH);
  await writer.create();
  return { files, writer, readWav: () => new WaveFile(files.readFile(PATH)) };
}

test('the file is 16-bit mono PCM at 44.1 kHz', async () => {
  const { writer, readWav } = await createOpenWriter();
  await writer.append(createRamp(10));
  await writer.flush();
  expect(readWav().fmt).toMatchObject({
    audioFormat: 1,
    numChannels: 1,
    sampleRate: 44100,
    bitsPerSample: 16,
  });
});

test('the file holds every appended sample, also those appended after a flush', async () => {
  const { writer, readWav } = await createOpenWriter();
  const samples = createRamp(100000);
  await writer.append(samples.subarray(0, 777));
  await writer.flush();
  await writer.append(samples.subarray(777));
  await writer.flush();
  expect(readWav().getSamples(false, Int16Array)).toEqual(samples);
});

test('samples are written once a second, not once a chunk', async () => {
  const { files, writer } = await createOpenWriter();
  const append = jest.spyOn(files, 'append');
  for (let chunkIndex = 0; chunkIndex < 100; chunkIndex++) {
    await writer.append(createRamp(1024));
  }
  expect(append).toHaveBeenCalledTimes(2);
});

test('nothing more is written after a failed write', async () => {
  const { files, writer } = await createOpenWriter();
  files.failOnce('append');
  await expect(writer.append(createRamp(44100))).rejects.toThrow();
  await expect(writer.append(createRamp(44100))).rejects.toThrow('an earlier write failed');
});

test('a removal waits for the writes before it', async () => {
  const { files, writer } = await createOpenWriter();
  await Promise.all([writer.create(), writer.append(createRamp(44100)), writer.remove()]);
  expect(files.listPaths()).toEqual([]);
});
