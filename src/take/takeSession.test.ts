import { WaveFile } from 'wavefile';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createSampleStep, createSampleTake } from '../../dev/voice/sampleTake';
import { STEPS, SUNG_STEPS, type Step } from '../analysis/steps';
import { openAppModel, type AppModel } from '../model/appModel';
import { TAKE_PATH } from './takeFiles';
import type { TakeMode } from './types';

const SUNG_TAKE = createSampleTake();
const TAKE_WITHOUT_GLIDE_UP = createSampleTake({ silentSteps: ['glideUp'] });
const NOISY_ROOM = createSampleStep('silence', { roomNoiseDb: -38 });

let services: FakeServices;
let model: AppModel;

beforeEach(async () => {
  services = createFakeServices();
  model = await openAppModel(services);
});

afterEach(() => model.close());

const getProgress = () => model.take.store.getState().progress;
const getResult = () => model.take.store.getState().result!;
const getIntakes = () => model.records.store.getState().intakes;
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function play(samples: Int16Array, chunkSampleCount?: number) {
  await flushPromises();
  await services.pcmSource.play(samples, chunkSampleCount);
  await flushPromises();
}

async function record(mode: TakeMode, samples: Int16Array, chunkSampleCount?: number) {
  await model.take.start(mode);
  await play(samples, chunkSampleCount);
}

function readTakeSamples() {
  const wav = new WaveFile(services.files.readFile(TAKE_PATH));
  return wav.getSamples(false, Int16Array) as unknown as Int16Array;
}

function readStepSamples(step: Step) {
  const { startIndex, sampleCount } = getResult().recorded.sampleRanges[step]!;
  return readTakeSamples().slice(startIndex, startIndex + sampleCount);
}

/** Jest compares typed arrays element by element, which takes seconds at this length. */
function areSamplesEqual(actual: Int16Array, expected: Int16Array) {
  return Buffer.from(actual.buffer).equals(Buffer.from(expected.buffer));
}

describe('a full take', () => {
  test('writes exactly its 40 seconds to the WAV file', async () => {
    await record('full', Int16Array.from([...SUNG_TAKE.subarray(0), 1, 2, 3]));
    expect(areSamplesEqual(readTakeSamples(), SUNG_TAKE)).toBe(true);
  });

  test('taps on the last sample of each step', async () => {
    await record('full', SUNG_TAKE.subarray(0, 4 * 44100 - 1));
    expect(services.haptics.tapCount).toBe(0);
    await play(new Int16Array(1));
    expect(services.haptics.tapCount).toBe(1);
  });

  test('gives the fifth tap before the microphone stops', async () => {
    const capturingAtTap: boolean[] = [];
    services.haptics.tap = () => capturingAtTap.push(services.pcmSource.isCapturing);
    await record('full', SUNG_TAKE);
    expect(capturingAtTap).toEqual([true, true, true, true, true]);
  });

  test('gives no tap when haptics are off', async () => {
    await model.records.updateSettings({ haptics: false });
    await record('full', SUNG_TAKE);
    expect(services.haptics.tapCount).toBe(0);
  });

  test('follows the steps when one chunk spans several of them', async () => {
    await record('full', SUNG_TAKE, 15 * 44100);
    expect(getResult().draft.validSteps).toEqual(STEPS);
  });

  test('is measured against the A4 of the settings', async () => {
    await model.records.updateSettings({ a4Hz: 415 });
    await record('full', SUNG_TAKE);
    expect(getResult().draft).toMatchObject({ a4Hz: 415, highestMidi: expect.closeTo(73, 0) });
  });

  test('fails and deletes its file when a write fails', async () => {
    services.files.failOnce('append');
    await record('full', SUNG_TAKE);
    expect(getProgress()).toEqual({ status: 'failed', failure: 'writeFailed' });
    expect(services.files.listPaths()).toEqual([]);
  });

  test('does not start the microphone when it is cancelled while its file is created', async () => {
    const starting = model.take.start('full');
    model.take.cancel();
    await starting;
    await flushPromises();
    expect(services.pcmSource.startCount).toBe(0);
  });

  test('is not stored when it has no figure', async () => {
    await record('full', createSampleTake({ silentSteps: SUNG_STEPS }));
    await model.take.save();
    expect(services.keyValueStore.entries.size).toBe(0);
  });
});

describe('a noisy room', () => {
  beforeEach(() => record('full', NOISY_ROOM));

  test('pauses the take without a tap', () => {
    expect(getProgress().status).toBe('noisyRoom');
    expect(services.haptics.tapCount).toBe(0);
  });

  test('leaves no pause in the file after Continue', async () => {
    model.take.continueInNoisyRoom();
    await play(SUNG_TAKE.subarray(NOISY_ROOM.length));
    expect(areSamplesEqual(readStepSamples('vowel'), createSampleStep('vowel'))).toBe(true);
  });

  test('is measured again on Retry', async () => {
    await record('full', SUNG_TAKE);
    expect(getResult().draft.noiseFloorDb).toBeLessThan(-60);
  });
});

describe('a retry', () => {
  beforeEach(() => record('full', TAKE_WITHOUT_GLIDE_UP));

  test('records only the invalid steps', async () => {
    await model.take.start('retry');
    expect(getProgress()).toMatchObject({ steps: ['glideUp'] });
  });

  test('completes the result and keeps its id and tag', async () => {
    await model.take.setTag('morning');
    const { id } = getResult().draft;
    await record('retry', createSampleStep('glideUp'));
    expect(getResult().draft).toMatchObject({ id, tag: 'morning', rangeSemitones: 27 });
  });

  test('leaves the earlier result when it is cancelled', async () => {
    const earlierResult = getResult();
    await record('retry', createSampleStep('glideUp').subarray(0, 100000));
    model.take.cancel();
    expect(getResult()).toEqual(earlierResult);
  });

  test('points at the new samples after a cancelled attempt', async () => {
    await record('retry', createSampleStep('glideUp').subarray(0, 100001));
    model.take.cancel();
    await record('retry', createSampleStep('glideUp'));
    expect(areSamplesEqual(readStepSamples('glideUp'), createSampleStep('glideUp'))).toBe(true);
  });

  test('keeps the earlier audio but cannot be repeated after a failed write', async () => {
    services.files.failOnce('append');
    await record('retry', createSampleStep('glideUp'));
    expect(getResult()).toMatchObject({ hasAudio: true, canRetry: false });
  });
});

describe('a retried step that fails again', () => {
  const NARROW_TAKE = createSampleTake({ lowMidi: 55, highMidi: 57 });
  const SILENT_GLIDE = createSampleStep('glideDown', { silentSteps: ['glideDown'] });

  async function retryGlides(glideUp: Int16Array, glideDown: Int16Array) {
    await record('retry', glideUp);
    await play(glideDown);
  }

  beforeEach(() => record('full', NARROW_TAKE));

  test('keeps its earlier audio', async () => {
    const { glideDown } = getResult().recorded.sampleRanges;
    await retryGlides(SILENT_GLIDE, SILENT_GLIDE);
    expect(getResult().recorded.sampleRanges.glideDown).toEqual(glideDown);
  });

  test('reports the reason of the retry', async () => {
    await retryGlides(SILENT_GLIDE, SILENT_GLIDE);
    expect(getResult().invalidReasons).toEqual({ glideUp: 'tooQuiet', glideDown: 'tooQuiet' });
  });

  test('counts with its earlier recording when the other glide widens the range', async () => {
    await retryGlides(createSampleStep('glideUp'), SILENT_GLIDE);
    expect(getResult().draft.highestMidi).toBeCloseTo(72, 0);
  });
});

describe('a finished take', () => {
  beforeEach(() => record('full', SUNG_TAKE));

  test('is not listed before it is saved', () => {
    expect(getIntakes()).toEqual([]);
  });

  test('is saved once by two concurrent saves', async () => {
    await Promise.all([model.take.save(), model.take.save()]);
    expect(getIntakes()).toHaveLength(1);
  });

  test('keeps its audio when the save fails', async () => {
    services.keyValueStore.failOnce('writeMany');
    await expect(model.take.save()).rejects.toThrow();
    expect(services.files.listPaths()).toEqual([TAKE_PATH]);
  });

  test('leaves no trace when a tag change races with the discard', async () => {
    await Promise.all([model.take.discard(), model.take.setTag('late')]);
    expect(services.keyValueStore.entries.size).toBe(0);
  });
});
