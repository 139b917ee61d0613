import { getFrameTimeS } from '../../src/analysis/frames';
import { createPitchTracker } from '../../src/analysis/pitch/pitchTracker';
import { createRoomAnalyzer } from '../../src/analysis/roomAnalyzer';
import { createStepAnalyzer } from '../../src/analysis/stepAnalyzer';
import { getStepSampleCount, STEPS, type Step, type SungStep } from '../../src/analysis/steps';
import { summarizeTake, type TakeAnalysis } from '../../src/analysis/summarizeTake';
import type { TakeSummary } from '../../src/analysis/summaryTypes';
import { STANDARD_A4_HZ } from '../../src/music/notes';

/** A clip has no silence step, so its noise floor is assumed. */
const CLIP_NOISE_FLOOR_DB = -80;

export type StepSamples = Record<Step, Int16Array>;

export interface PitchFrame {
  timeS: number;
  f0Hz: number | null;
}

/** Cuts a take at the step boundaries. */
export function splitTake(samples: Int16Array): StepSamples {
  let offset = 0;
  const entries = STEPS.map(step => {
    const start = offset;
    offset += getStepSampleCount(step);
    return [step, samples.subarray(start, offset)];
  });
  return Object.fromEntries(entries);
}

export function analyzeSteps(stepSamples: StepSamples): TakeAnalysis {
  const roomAnalyzer = createRoomAnalyzer();
  roomAnalyzer.push(stepSamples.silence);
  const room = roomAnalyzer.finish();

  function analyzeStep(step: SungStep) {
    const analyzer = createStepAnalyzer(step, room);
    analyzer.push(stepSamples[step]);
    return analyzer.finish();
  }

  const steps = {
    vowel: analyzeStep('vowel'),
    glideUp: analyzeStep('glideUp'),
    glideDown: analyzeStep('glideDown'),
    phrase: analyzeStep('phrase'),
  };
  return { room, steps };
}

export function measureTake(samples: Int16Array): TakeSummary {
  return summarizeTake(analyzeSteps(splitTake(samples)), STANDARD_A4_HZ);
}

/** The pitch of every frame of a clip of any length. */
export function trackClipPitch(samples: Int16Array): PitchFrame[] {
  const tracker = createPitchTracker({
    sampleCapacity: samples.length,
    noiseFloorDb: CLIP_NOISE_FLOOR_DB,
  });
  tracker.push(samples);
  return Array.from(tracker.getF0sHz(), (f0Hz, frameIndex) => ({
    timeS: getFrameTimeS(frameIndex),
    f0Hz: f0Hz > 0 ? f0Hz : null,
  }));
}
