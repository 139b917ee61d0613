import { FRAME_RATE_HZ } from './frames';
import { isAboveNoise } from './pitch/pitchTracker';
import { MAX_NOISE_FLOOR_DB } from './roomAnalyzer';
import { countVoicedFrames, type Run } from './runs';
import type { StepAnalysis } from './stepAnalyzer';
import type { InvalidReason } from './summaryTypes';

/** A step needs 1 s of voiced frames. A fault is named as the cause when it lasts as long. */
const MIN_FRAME_COUNT = Math.floor(FRAME_RATE_HZ);

/** Why a step whose counted runs are `runs` is invalid; null when it is valid. */
export function findInvalidReason(analysis: StepAnalysis, runs: Run[]): InvalidReason | null {
  const voicedFrameCount = countVoicedFrames(runs);
  if (voicedFrameCount >= MIN_FRAME_COUNT) {
    return null;
  }
  if (analysis.clippedFrameCount >= MIN_FRAME_COUNT) {
    return 'clipped';
  }
  const { levelsDb, noiseFloorDb } = analysis;
  const loudFrameCount = levelsDb.filter(levelDb => isAboveNoise(levelDb, noiseFloorDb)).length;
  if (loudFrameCount - voicedFrameCount >= MIN_FRAME_COUNT) {
    return 'tooNoisy';
  }
  if (voicedFrameCount > 0) {
    return 'tooShort';
  }
  return noiseFloorDb > MAX_NOISE_FLOOR_DB ? 'tooNoisy' : 'tooQuiet';
}
