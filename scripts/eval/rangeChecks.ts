import { convertSecondsToSamples } from '../../dev/voice/signal';
import { getMean, getPercentiles } from '../../src/analysis/statistics';
import { STEPS } from '../../src/analysis/steps';
import { convertHzToMidi, STANDARD_A4_HZ } from '../../src/music/notes';
import { getAvailableDurationS, measureAssembledTake } from './assembleTake';
import { getClipName, type Check } from './checks';
import type { Clip } from './corpus';

const TOLERANCE_SEMITONES = 1;
/** The reference is averaged over about one vibrato cycle. */
const REFERENCE_WINDOW_S = 0.2;

interface ReferencePoint {
  timeS: number;
  midi: number;
}

/** One take per scale or glide, each with the next vowel and phrase of the corpus. */
export function checkAssembledTakes(sweeps: Clip[], vowels: Clip[], phrases: Clip[]): Check[] {
  return sweeps.map((sweep, index) => {
    const { glideUp, glideDown, referenceMidis } = cutGlides(sweep);
    const vowel: Clip | undefined = vowels[index % vowels.length];
    const phrase: Clip | undefined = phrases[index % phrases.length];
    const clips = { vowel: vowel?.samples, glideUp, glideDown, phrase: phrase?.samples };
    const { lowestMidi, highestMidi, validSteps } = measureAssembledTake(clips);
    const [lowMidi, highMidi] = getPercentiles(referenceMidis, [2, 98]);
    const invalidSteps = STEPS.filter(
      step => step !== 'silence' && clips[step] && !validSteps.includes(step),
    );
    return {
      name: `Range (MIDI), ${getClipName(sweep)}`,
      measured:
        invalidSteps.length > 0
          ? `invalid: ${invalidSteps.join(', ')}`
          : `${lowestMidi?.toFixed(2)} to ${highestMidi?.toFixed(2)}`,
      required: `${lowMidi.toFixed(2)} to ${highMidi.toFixed(2)} ± ${TOLERANCE_SEMITONES}`,
      isMet:
        invalidSteps.length === 0 && isNear(lowestMidi, lowMidi) && isNear(highestMidi, highMidi),
    };
  });
}

function isNear(midi: number | null, expectedMidi: number): boolean {
  return midi !== null && Math.abs(midi - expectedMidi) <= TOLERANCE_SEMITONES;
}

/** A scale rises and falls, and is cut at its top. A glide only rises, and falls played backwards. */
function cutGlides(sweep: Clip) {
  const points = smoothReference(sweep);
  const availableS = getAvailableDurationS('glideUp');
  const isScale = sweep.kind === 'scale';
  const highest = points.reduce((top, point) => (point.midi > top.midi ? point : top));
  const cutS = (isScale ? highest : points[points.length - 1]).timeS;
  const startS = Math.max(0, cutS - availableS);
  const endS = cutS + availableS;
  const [startIndex, cutIndex, endIndex] = [startS, cutS, endS].map(convertSecondsToSamples);
  const glideUp = sweep.samples.slice(startIndex, cutIndex);
  return {
    glideUp,
    glideDown: isScale ? sweep.samples.slice(cutIndex, endIndex) : glideUp.slice().reverse(),
    referenceMidis: points
      .filter(({ timeS }) => timeS >= startS && timeS <= endS)
      .map(({ midi }) => midi),
  };
}

function smoothReference({ file, reference }: Clip): ReferencePoint[] {
  const points = reference
    .filter(({ f0Hz }) => f0Hz > 0)
    .map(({ timeS, f0Hz }) => ({ timeS, midi: convertHzToMidi(f0Hz, STANDARD_A4_HZ) }));
  if (points.length === 0) {
    throw new Error(`${file}: the reference has no voiced frame`);
  }
  return points.map(({ timeS }) => {
    const window = points.filter(point => Math.abs(point.timeS - timeS) <= REFERENCE_WINDOW_S / 2);
    return { timeS, midi: getMean(window.map(({ midi }) => midi)) };
  });
}
