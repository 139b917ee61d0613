import fc from 'fast-check';
import { createTone } from '../../dev/voice/disturbances';
import { createSampleStep, createSampleTake } from '../../dev/voice/sampleTake';
import { convertSignalToPcm, createNoise } from '../../dev/voice/signal';
import { measureTake } from '../../scripts/analyze/analyzeRecording';
import { createRoomAnalyzer } from '../../src/analysis/roomAnalyzer';
import { createStepAnalyzer } from '../../src/analysis/stepAnalyzer';
import { SAMPLE_RATE_HZ } from '../../src/analysis/steps';
import { parseKey, transposeKey } from '../../src/music/keys';
import { getError } from './takes';

const SEED = 440;

function pushInChunks(
  analyzer: { push(samples: Int16Array): void },
  samples: Int16Array,
  chunkSizes: number[],
): void {
  for (let offset = 0, index = 0; offset < samples.length; index++) {
    const size = chunkSizes[index % chunkSizes.length];
    analyzer.push(samples.subarray(offset, offset + size));
    offset += size;
  }
}

function collectNumbers(value: unknown): number[] {
  if (typeof value === 'number') {
    return [value];
  }
  return typeof value === 'object' && value ? Object.values(value).flatMap(collectNumbers) : [];
}

test('the result does not depend on the chunk size', () => {
  const silence = createSampleStep('silence');
  const vowel = createSampleStep('vowel');

  function analyze(chunkSizes: number[]) {
    const readings: number[] = [];
    const roomAnalyzer = createRoomAnalyzer();
    pushInChunks(roomAnalyzer, silence, chunkSizes);
    const room = roomAnalyzer.finish();
    const analyzer = createStepAnalyzer('vowel', room, (...reading) => readings.push(...reading));
    pushInChunks(analyzer, vowel, chunkSizes);
    return { room, analysis: analyzer.finish(), readings };
  }

  const expected = analyze([vowel.length]);
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 9000 }), { minLength: 1 }), chunkSizes => {
      expect(analyze(chunkSizes)).toEqual(expected);
    }),
    { seed: SEED, numRuns: 12, examples: [[[1]], [[512]], [[0, 2049]]] },
  );
});

test('a transposed take gives a transposed result', () => {
  const measureTransposed = (shift: number) =>
    measureTake(
      createSampleTake({
        lowMidi: 45 + shift,
        highMidi: 72 + shift,
        vowelMidi: 55.2 + shift,
        phraseMidi: 52.2 + shift,
      }),
    ).measurements;
  const original = measureTransposed(0);
  const pitchFields = [
    'lowestMidi',
    'highestMidi',
    'vowelMidi',
    'tessituraLowMidi',
    'tessituraHighMidi',
  ] as const;

  fc.assert(
    fc.property(fc.integer({ min: -8, max: 22 }), shift => {
      const transposed = measureTransposed(shift);

      for (const field of pitchFields) {
        expect(getError(transposed[field], Number(original[field]) + shift)).toBeLessThan(0.1);
      }
      expect(transposed.rangeSemitones).toBe(original.rangeSemitones);
      expect(getError(transposed.accuracyCents, original.accuracyCents)).toBeLessThan(1.5);
      expect(parseKey(String(transposed.comfortableKey))).toEqual(
        transposeKey(parseKey(String(original.comfortableKey)), shift),
      );
    }),
    { seed: SEED, numRuns: 5 },
  );
});

test('no input yields NaN or an infinite value', () => {
  const duration = fc.double({ min: 0.01, max: 2, noNaN: true });
  const level = fc.integer({ min: -110, max: 20 });
  const sample = fc.integer({ min: -32768, max: 32767 });
  const segment = fc.oneof(
    fc
      .tuple(duration, fc.integer({ min: 1, max: 3000 }), level)
      .map(tone => convertSignalToPcm(createTone(...tone))),
    fc.tuple(duration, level, fc.nat()).map(noise => convertSignalToPcm(createNoise(...noise))),
    // A repeated pattern: DC, digital silence, a square wave or a pulse train.
    fc
      .tuple(duration, fc.array(sample, { minLength: 1, maxLength: 400, size: 'max' }))
      .map(([durationS, pattern]) =>
        new Int16Array(durationS * SAMPLE_RATE_HZ).map(
          (_, index) => pattern[index % pattern.length],
        ),
      ),
  );

  fc.assert(
    fc.property(
      fc.array(segment, { minLength: 1, maxLength: 5 }),
      fc.boolean(),
      fc.integer({ min: 0, max: 41 }),
      (segments, hasSilentRoom, missingS) => {
        const take = new Int16Array((41 - missingS) * SAMPLE_RATE_HZ);
        let offset = hasSilentRoom ? 4 * SAMPLE_RATE_HZ : 0;
        for (let index = 0; offset < take.length; index++) {
          const samples = segments[index % segments.length].subarray(0, take.length - offset);
          take.set(samples, offset);
          offset += samples.length;
        }

        const numbers = collectNumbers(measureTake(take));

        expect(numbers.filter(value => !Number.isFinite(value))).toEqual([]);
      },
    ),
    { seed: SEED, numRuns: 40, examples: [[[Int16Array.of(32767, 32767)], true, 41]] },
  );
});
