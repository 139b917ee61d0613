import { CENTS_PER_SEMITONE } from '../music/notes';
import { convertSecondsToFrames, FRAME_RATE_HZ } from './frames';
import { DECIMATED_RATE_HZ } from './pitch/decimator';
import { INTEGRATION_WINDOW_SIZE } from './pitch/differenceFunction';
import { interpolateMinimum, INTERPOLATION_RADIUS } from './pitch/interpolateMinimum';
import { clamp, getMedian, getMovingAverage, getPercentiles } from './statistics';

const MIN_RATE_HZ = 4;
const MAX_RATE_HZ = 8;
/** The error of the measured rate, so that a vibrato at exactly 4 or 8 Hz is found. */
const RATE_TOLERANCE_HZ = 0.15;
const MIN_EXTENT_CENTS = 20;

/** The least correlation between one cycle and the next. Drift and jitter stay below it. */
const MIN_PERIODICITY = 0.6;
const MIN_CYCLE_COUNT = 3;

/** Pitch movement slower than this window is drift. */
const DRIFT_WINDOW_FRAMES = convertSecondsToFrames(0.25);

/** The period search extends to 3 Hz, so that a slower wobble is not mistaken for 4 Hz. */
const MAX_PERIOD_FRAMES = convertSecondsToFrames(1 / 3);

/** A cycle with under half the extent of the wide ones is straight tone, before or after. */
const WIDE_CYCLE_PERCENTILE = 80;
const MIN_CYCLE_EXTENT_RATIO = 0.5;

/** Each frame's pitch is a mean over YIN's window, which flattens the peaks of the vibrato. */
const PITCH_WINDOW_S = INTEGRATION_WINDOW_SIZE / DECIMATED_RATE_HZ;

export interface Vibrato {
  rateHz: number;
  /** The semi-extent: the swing to either side of the centre. */
  extentCents: number;
}

/** `segments` are the continuous stretches of one held note, in MIDI by frame. */
export function detectVibrato(segments: number[][]): Vibrato | null {
  const periodFrames = findPeriodFrames(segments.map(midis => detrend(midis, DRIFT_WINDOW_FRAMES)));
  if (periodFrames === null) {
    return null;
  }
  const rateHz = FRAME_RATE_HZ / periodFrames;
  if (rateHz < MIN_RATE_HZ - RATE_TOLERANCE_HZ || rateHz > MAX_RATE_HZ + RATE_TOLERANCE_HZ) {
    return null;
  }
  const amplitudes = segments.flatMap(midis => getCycleAmplitudes(midis, periodFrames));
  if (amplitudes.length < MIN_CYCLE_COUNT) {
    return null;
  }
  const [wideAmplitude] = getPercentiles(amplitudes, [WIDE_CYCLE_PERCENTILE]);
  const amplitude = getMedian(amplitudes.filter(a => a >= MIN_CYCLE_EXTENT_RATIO * wideAmplitude));
  const extentCents = (amplitude * CENTS_PER_SEMITONE) / getWindowGain(rateHz);
  if (Math.round(extentCents) < MIN_EXTENT_CENTS) {
    return null;
  }
  return { rateHz: clamp(rateHz, MIN_RATE_HZ, MAX_RATE_HZ), extentCents };
}

/** The centre pitch of each frame. The second pass removes what an uneven rate leaves. */
export function averageOutVibrato(midis: number[], vibrato: Vibrato): number[] {
  const periodFrames = FRAME_RATE_HZ / vibrato.rateHz;
  return getMovingAverage(getMovingAverage(midis, periodFrames), periodFrames);
}

function detrend(midis: number[], windowFrames: number): number[] {
  const trend = getMovingAverage(midis, windowFrames);
  return midis.map((midi, index) => midi - trend[index]);
}

/** The shortest lag at which the deviations repeat, after they have first swung the other way. */
function findPeriodFrames(deviations: number[][]): number | null {
  const mismatches = Array.from(
    { length: MAX_PERIOD_FRAMES + INTERPOLATION_RADIUS + 1 },
    (_, lag) => 1 - getCorrelation(deviations, lag),
  );
  const dip = { position: 0, value: 0 };
  let hasSwungBack = false;
  for (let lag = 1; lag <= MAX_PERIOD_FRAMES; lag++) {
    const mismatch = mismatches[lag];
    hasSwungBack ||= mismatch > 1;
    if (hasSwungBack && mismatch < mismatches[lag - 1] && mismatch <= mismatches[lag + 1]) {
      interpolateMinimum(mismatches, lag, dip);
      if (1 - dip.value >= MIN_PERIODICITY) {
        return dip.position;
      }
    }
  }
  return null;
}

/** The normalised autocorrelation, from -1 to 1, pooled over all segments. */
function getCorrelation(segments: number[][], lag: number): number {
  let productSum = 0;
  let energy = 0;
  for (const values of segments) {
    for (let index = lag; index < values.length; index++) {
      const later = values[index];
      const earlier = values[index - lag];
      productSum += later * earlier;
      energy += later * later + earlier * earlier;
    }
  }
  return energy > 0 ? (2 * productSum) / energy : 0;
}

/** The amplitude, in semitones, of the sinusoid that fits each whole cycle. */
function getCycleAmplitudes(midis: number[], periodFrames: number): number[] {
  const deviations = detrend(midis, periodFrames);
  const phaseStep = (2 * Math.PI) / periodFrames;
  const [cosineMeans, sineMeans] = [Math.cos, Math.sin].map(getCarrier =>
    getMovingAverage(
      deviations.map((deviation, index) => deviation * getCarrier(phaseStep * index)),
      periodFrames,
    ),
  );
  return Array.from({ length: Math.floor(midis.length / periodFrames) }, (_, cycle) => {
    const centerIndex = Math.floor((cycle + 0.5) * periodFrames);
    return 2 * Math.hypot(cosineMeans[centerIndex], sineMeans[centerIndex]);
  });
}

function getWindowGain(rateHz: number): number {
  const halfAngle = Math.PI * rateHz * PITCH_WINDOW_S;
  return Math.sin(halfAngle) / halfAngle;
}
