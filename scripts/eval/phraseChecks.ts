import { FRAME_RATE_HZ, getFrameTimeS } from '../../src/analysis/frames';
import { clamp } from '../../src/analysis/statistics';
import { trackClipPitch, type PitchFrame } from '../analyze/analyzeRecording';
import { formatPercent, type Check } from './checks';
import type { Clip, ReferenceFrame } from './corpus';

const MIN_PITCH_ACCURACY = 0.92;
const MAX_OCTAVE_ERROR_RATE = 0.005;
const PITCH_TOLERANCE_CENTS = 50;
/** Any error that is nearer to another octave than to the right one counts as an octave error. */
const MIN_OCTAVE_ERROR_CENTS = 600;

/** The error of the nearest frame at each voiced reference frame; null where it is unvoiced. */
function getErrorsCents(frames: PitchFrame[], reference: ReferenceFrame[]): (number | null)[] {
  return reference
    .filter(({ f0Hz }) => f0Hz > 0)
    .map(({ timeS, f0Hz }) => {
      const index = Math.round((timeS - getFrameTimeS(0)) * FRAME_RATE_HZ);
      const measuredHz = frames[clamp(index, 0, frames.length - 1)]?.f0Hz;
      return measuredHz ? Math.abs(1200 * Math.log2(measuredHz / f0Hz)) : null;
    });
}

export function checkPhrases(phrases: Clip[]): Check[] {
  if (phrases.length === 0) {
    return [];
  }
  const errors = phrases.flatMap(clip =>
    getErrorsCents(trackClipPitch(clip.samples), clip.reference),
  );
  const getShare = (isCounted: (errorCents: number) => boolean) =>
    errors.filter(error => error !== null && isCounted(error)).length / errors.length;
  const accuracy = getShare(error => error <= PITCH_TOLERANCE_CENTS);
  const octaveErrorRate = getShare(error => error >= MIN_OCTAVE_ERROR_CENTS);
  return [
    {
      name: `Raw pitch accuracy, ${phrases.length} phrases`,
      measured: formatPercent(accuracy),
      required: `≥ ${formatPercent(MIN_PITCH_ACCURACY)}`,
      isMet: accuracy >= MIN_PITCH_ACCURACY,
    },
    {
      name: `Octave errors, ${phrases.length} phrases`,
      measured: formatPercent(octaveErrorRate),
      required: `≤ ${formatPercent(MAX_OCTAVE_ERROR_RATE)}`,
      isMet: octaveErrorRate <= MAX_OCTAVE_ERROR_RATE,
    },
  ];
}
