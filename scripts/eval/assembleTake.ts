import {
  convertPcmToSignal,
  convertSignalToPcm,
  createNoise,
  mixSignals,
} from '../../dev/voice/signal';
import { STEP_DURATION_S, STEPS, type SungStep } from '../../src/analysis/steps';
import { summarizeTake } from '../../src/analysis/summarizeTake';
import type { Measurements } from '../../src/analysis/summaryTypes';
import { STANDARD_A4_HZ } from '../../src/music/notes';
import { analyzeSteps } from '../analyze/analyzeRecording';

export const QUIET_ROOM_DB = -90;

/** A vowel begins 1 s into its step; other clips begin just after the ignored start. */
const CLIP_START_S: Record<SungStep, number> = {
  vowel: 1,
  glideUp: 0.4,
  glideDown: 0.4,
  phrase: 0.4,
};

export function getAvailableDurationS(step: SungStep): number {
  return STEP_DURATION_S[step] - CLIP_START_S[step];
}

/** Measures a take of white noise at `roomNoiseDb` with each of `clips` placed in its step. */
export function measureAssembledTake(
  clips: Partial<Record<SungStep, Int16Array>>,
  roomNoiseDb = QUIET_ROOM_DB,
): Measurements {
  const entries = STEPS.map((step, seed) => {
    let signal = createNoise(STEP_DURATION_S[step], roomNoiseDb, seed);
    if (step !== 'silence' && clips[step]) {
      signal = mixSignals(signal, convertPcmToSignal(clips[step]), CLIP_START_S[step]);
    }
    return [step, convertSignalToPcm(signal)];
  });
  return summarizeTake(analyzeSteps(Object.fromEntries(entries)), STANDARD_A4_HZ).measurements;
}
