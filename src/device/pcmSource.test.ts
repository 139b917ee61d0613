import AudioRecord from 'react-native-audio-record';
import { createPcmSource } from './pcmSource';

jest.mock('react-native-audio-record', () => ({
  init: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  on: jest.fn(),
}));

const recorder = jest.mocked(AudioRecord);

function emitChunk(bytes: number[]) {
  const [, callback] = recorder.on.mock.calls[0];
  callback(Buffer.from(bytes).toString('base64'));
}

beforeEach(() => jest.resetAllMocks());

it('requests 44.1 kHz mono 16-bit PCM from the default source', async () => {
  await createPcmSource().start(jest.fn());

  expect(recorder.init).toHaveBeenCalledWith({ sampleRate: 44100, channels: 1, bitsPerSample: 16 });
});

it('decodes a chunk as signed little-endian samples', async () => {
  const onSamples = jest.fn();
  await createPcmSource().start(onSamples);

  emitChunk([0x01, 0x00, 0xff, 0x7f, 0x00, 0x80]);

  expect(onSamples).toHaveBeenCalledWith(Int16Array.of(1, 32767, -32768));
});

it('does not reuse the memory of a delivered chunk', async () => {
  const chunks: Int16Array[] = [];
  await createPcmSource().start(samples => chunks.push(samples));

  emitChunk([1, 0]);
  emitChunk([2, 0]);

  expect(chunks).toEqual([Int16Array.of(1), Int16Array.of(2)]);
});

it('drops chunks that arrive after stop', async () => {
  const source = createPcmSource();
  const onSamples = jest.fn();
  await source.start(onSamples);
  await source.stop();

  emitChunk([1, 0]);

  expect(onSamples).not.toHaveBeenCalled();
});

it('rejects when the recorder fails to start', async () => {
  recorder.start.mockRejectedValue(new Error('microphone busy'));

  await expect(createPcmSource().start(jest.fn())).rejects.toThrow('microphone busy');
});

it('captures again after a failed start', async () => {
  const source = createPcmSource();
  const onSamples = jest.fn();
  recorder.start.mockRejectedValueOnce(new Error('microphone busy'));
  await Promise.allSettled([source.start(jest.fn())]);

  await source.start(onSamples);
  emitChunk([1, 0]);

  expect(onSamples).toHaveBeenCalledTimes(1);
});

it('delivers nothing when stop is called while start is pending', async () => {
  const source = createPcmSource();
  const onSamples = jest.fn();
  recorder.start.mockImplementation(() => new Promise(resolve => setImmediate(resolve)));

  await Promise.all([source.start(onSamples), source.stop()]);
  emitChunk([1, 0]);

  expect(onSamples).not.toHaveBeenCalled();
});

it('stops the recorder', async () => {
  await createPcmSource().stop();

  expect(recorder.stop).toHaveBeenCalledTimes(1);
});
