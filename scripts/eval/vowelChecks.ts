import { convertPcmToSignal, getRms } from '../../dev/voice/signal';
import { getMedian } from '../../src/analysis/statistics';
import type { Measurements } from '../../src/analysis/summaryTypes';
import { measureAssembledTake } from './assembleTake';
import { formatPercent, getClipName, type Check } from './checks';
import type { Clip } from './corpus';

const RATE_TOLERANCE_HZ = 0.3;
/** A wider vibrato moves too fast for textbook YIN's confidence, so its lines are labelled apart. */
const MIN_WIDE_EXTENT_CENTS = 120;
const NOISE_BELOW_VOICE_DB = 30;
const MAX_CENTROID_SHIFT = 0.05;

export function checkVowels(vowels: Clip[]): Check[] {
  if (vowels.length === 0) {
    return [];
  }
  const results = vowels.map(clip => ({
    clip,
    quiet: measureAssembledTake({ vowel: clip.samples }),
  }));
  const vibratoChecks = results
    .filter(({ clip }) => !clip.vibratoAmbiguous)
    .sort((a, b) => Number(hasWideVibrato(a.clip)) - Number(hasWideVibrato(b.clip)))
    .map(({ clip, quiet }) => checkVibrato(clip, quiet));
  const shifts = results.map(({ clip, quiet }) => getCentroidShift(clip, quiet));
  return [...vibratoChecks, checkCentroidShifts(shifts)];
}

function hasWideVibrato(clip: Clip): boolean {
  return (clip.vibratoExtentCents ?? 0) >= MIN_WIDE_EXTENT_CENTS;
}

function checkVibrato(clip: Clip, measurements: Measurements): Check {
  const { vibratoRateHz: rateHz, vibratoExtentCents: extentCents, validSteps } = measurements;
  const expectedHz = clip.vibratoRateHz;
  const isValid = validSteps.includes('vowel');
  const finding = rateHz === null ? 'none' : `${rateHz.toFixed(2)} Hz, ±${extentCents} cents`;
  return {
    name: `${hasWideVibrato(clip) ? 'Wide vibrato' : 'Vibrato'}, ${getClipName(clip)}`,
    measured: isValid ? finding : 'invalid step',
    required: expectedHz === null ? 'none' : `${expectedHz} ± ${RATE_TOLERANCE_HZ} Hz`,
    isMet:
      isValid &&
      (expectedHz === null || rateHz === null
        ? expectedHz === rateHz
        : Math.abs(rateHz - expectedHz) <= RATE_TOLERANCE_HZ),
  };
}

/** The relative change of the centroid in a noisy room; infinite when either is missing. */
function getCentroidShift(clip: Clip, quiet: Measurements): number {
  const voiceLevelDb = 20 * Math.log10(getRms(convertPcmToSignal(clip.samples)));
  const noisy = measureAssembledTake({ vowel: clip.samples }, voiceLevelDb - NOISE_BELOW_VOICE_DB);
  return noisy.centroidHz && quiet.centroidHz
    ? Math.abs(noisy.centroidHz / quiet.centroidHz - 1)
    : Infinity;
}

function checkCentroidShifts(shifts: number[]): Check {
  const maxShift = Math.max(...shifts);
  return {
    name: `Centroid shift under noise at -${NOISE_BELOW_VOICE_DB} dB, ${shifts.length} vowels`,
    measured: `worst ${formatPercent(maxShift)}, median ${formatPercent(getMedian(shifts))}`,
    required: `worst ≤ ${formatPercent(MAX_CENTROID_SHIFT)}`,
    isMet: maxShift <= MAX_CENTROID_SHIFT,
  };
}
