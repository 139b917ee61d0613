import { SAMPLE_RATE_HZ, getTotalDurationS, STEPS } from '../../src/analysis/steps';
import { roundToDecimals } from '../../src/analysis/statistics';
import type { Measurements } from '../../src/analysis/summaryTypes';
import { readWav } from '../wav/readWav';
import { measureTake, trackClipPitch, type PitchFrame } from './analyzeRecording';

const TAKE_DURATION_S = getTotalDurationS(STEPS);
/** A longer take loses its end, and a shorter one has a shorter phrase. */
const DURATION_TOLERANCE_S = 2;

export function measureTakeFile(path: string): Measurements {
  const samples = readWav(path);
  const durationS = samples.length / SAMPLE_RATE_HZ;
  if (Math.abs(durationS - TAKE_DURATION_S) > DURATION_TOLERANCE_S) {
    throw new Error(
      `${path}: duration is ${durationS.toFixed(1)} s, but a take lasts ${TAKE_DURATION_S} s ` +
        `(±${DURATION_TOLERANCE_S} s); use --frames for a clip of any length`,
    );
  }
  return measureTake(samples).measurements;
}

export function trackClipFile(path: string): { frames: PitchFrame[] } {
  const frames = trackClipPitch(readWav(path)).map(({ timeS, f0Hz }) => ({
    timeS: roundToDecimals(timeS, 5),
    f0Hz: f0Hz && roundToDecimals(f0Hz, 3),
  }));
  return { frames };
}
