import { createTone } from '../../dev/voice/disturbances';
import { createSampleStep } from '../../dev/voice/sampleTake';
import { convertSignalToPcm } from '../../dev/voice/signal';
import { getFrameCount } from './frames';
import { createRoomAnalyzer } from './roomAnalyzer';
import { createStepAnalyzer } from './stepAnalyzer';

const TONE = convertSignalToPcm(createTone(6, 220, -20));

function measureRoom() {
  const analyzer = createRoomAnalyzer();
  analyzer.push(createSampleStep('silence'));
  return analyzer.finish();
}

function collectReadings(samples: Int16Array) {
  const readings: { levelDb: number; f0Hz: number }[] = [];
  const onReading = (levelDb: number, f0Hz: number) => readings.push({ levelDb, f0Hz });
  createStepAnalyzer('vowel', measureRoom(), onReading).push(samples);
  return readings;
}

/** Counts the arrays that `work` constructs, or copies from a typed array. */
function countBufferAllocations(work: () => void): number {
  const constructors = { Array, ArrayBuffer, Float32Array, Float64Array, Int16Array, Int32Array };
  const typedArrayPrototype: Float32Array = Object.getPrototypeOf(Float32Array.prototype);
  const copySpies = (['slice', 'map', 'filter'] as const).map(method =>
    jest.spyOn(typedArrayPrototype, method),
  );
  let constructionCount = 0;
  for (const [name, target] of Object.entries(constructors)) {
    const construct = (_: unknown, constructorArguments: unknown[]) => {
      constructionCount += 1;
      return Reflect.construct(target, constructorArguments);
    };
    Object.assign(globalThis, { [name]: new Proxy(target, { construct }) });
  }
  try {
    work();
    return copySpies.reduce((count, spy) => count + spy.mock.calls.length, constructionCount);
  } finally {
    Object.assign(globalThis, constructors);
    copySpies.forEach(spy => spy.mockRestore());
  }
}

test('reports the level and the pitch once per frame', () => {
  const readings = collectReadings(TONE);

  expect(readings).toHaveLength(getFrameCount(TONE.length));
  expect(readings[100].levelDb).toBeCloseTo(-20, 0);
  expect(readings[100].f0Hz).toBeCloseTo(220, 1);
});

test('reports no pitch for a frame that starts in the first 300 ms', () => {
  const firstVoicedIndex = collectReadings(TONE).findIndex(reading => reading.f0Hz > 0);

  expect(firstVoicedIndex).toBe(Math.ceil((0.3 * 44100) / 512));
});

test('allocates its buffers at creation and none while samples arrive', () => {
  const room = measureRoom();
  const analyzer = createStepAnalyzer('phrase', room);
  const phrase = createSampleStep('phrase');

  expect(countBufferAllocations(() => createStepAnalyzer('phrase', room))).toBeGreaterThan(0);
  expect(countBufferAllocations(() => analyzer.push(phrase))).toBe(0);
});

test('keeps no reference to a chunk', () => {
  const analyzer = createStepAnalyzer('vowel', measureRoom());
  const reusedChunk = new Int16Array(700);
  for (let offset = 0; offset < TONE.length; offset += reusedChunk.length) {
    reusedChunk.set(TONE.subarray(offset, offset + reusedChunk.length));
    analyzer.push(reusedChunk);
    reusedChunk.fill(0);
  }

  expect(analyzer.finish().f0sHz[100]).toBeCloseTo(220, 1);
});

test('leaves under 2% of the size of the samples', () => {
  const phrase = createSampleStep('phrase');
  const analyzer = createStepAnalyzer('phrase', measureRoom());
  analyzer.push(phrase);

  const byteCount = Object.values(analyzer.finish())
    .filter(ArrayBuffer.isView)
    .reduce((count, view) => count + view.buffer.byteLength, 0);

  expect(byteCount).toBeGreaterThan(0);
  expect(byteCount).toBeLessThan(0.02 * phrase.byteLength);
});
