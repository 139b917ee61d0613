import type { Measurements } from '../../src/analysis/summaryTypes';
import {
  GLIDE_STYLES,
  INTRUSIONS,
  RECORDING_CONDITIONS,
  WIDE_VIBRATOS,
  type Scenario,
} from './rangeScenarios';
import { createGlideContours, getError, singGlides, summarizeSounds, type Singer } from './takes';

const SINGERS: Record<string, Singer> = {
  'C♯2 to D4': { lowMidi: 37, highMidi: 62, voice: { seed: 101, vowel: 'o' } },
  'B2 to C♯5': { lowMidi: 47, highMidi: 73, voice: { seed: 102, vowel: 'i', tiltHz: 1500 } },
  'G3 to A5': { lowMidi: 55, highMidi: 81, voice: { seed: 103, vowel: 'e', jitter: 0.005 } },
  'E4 to B6': { lowMidi: 64, highMidi: 95, voice: { seed: 104, vowel: 'a', tiltHz: 500 } },
};

type Extremes = Pick<Measurements, 'lowestMidi' | 'highestMidi'>;

/** The larger error of the two extremes, in semitones. */
function getRangeError(measured: Extremes, expected: Extremes): number {
  return Math.max(
    getError(measured.lowestMidi, expected.lowestMidi),
    getError(measured.highestMidi, expected.highestMidi),
  );
}

describe.each(Object.entries(SINGERS))('the range of a voice from %s', (_name, singer) => {
  const truth = { lowestMidi: singer.lowMidi, highestMidi: singer.highMidi };
  const clean = singGlides(createGlideContours(singer), singer.voice);
  const cleanRange = summarizeSounds(clean).measurements;
  const measureRange = (scenario: Scenario) =>
    summarizeSounds(scenario(singer, clean)).measurements;

  test('is within 0.3 semitone when clean', () => {
    expect(getRangeError(cleanRange, truth)).toBeLessThanOrEqual(0.3);
  });

  test.each(Object.entries(RECORDING_CONDITIONS))('is within 1 semitone with %s', (_, scenario) => {
    expect(getRangeError(measureRange(scenario), truth)).toBeLessThanOrEqual(1);
  });

  test.each(Object.entries(INTRUSIONS))('moves by 0.3 semitone at most with %s', (_, scenario) => {
    expect(getRangeError(measureRange(scenario), cleanRange)).toBeLessThanOrEqual(0.3);
  });

  test.each(Object.entries(WIDE_VIBRATOS))(
    'is within 0.4 semitone with a ±100 cent vibrato at %s on the holds',
    (_, scenario) => {
      expect(getRangeError(measureRange(scenario), truth)).toBeLessThanOrEqual(0.4);
    },
  );

  test.each(Object.entries(GLIDE_STYLES))('counts the true extremes with %s', (_, scenario) => {
    expect(getRangeError(measureRange(scenario), truth)).toBeLessThanOrEqual(0.3);
  });
});
