import { getFrameCount, IGNORED_FRAME_COUNT, type Frame } from './frames';
import { MIN_LEVEL_DB } from './levelMeter';
import { createPitchTracker } from './pitch/pitchTracker';
import type { RoomProfile } from './roomAnalyzer';
import { BIN_COUNT, createSpectrumAnalyzer, SPECTRUM_INTERVAL_FRAMES } from './spectrum';
import { getStepSampleCount, type SungStep } from './steps';
import { getCentroidHz } from './timbre';

/** Called once per frame. `f0Hz` is 0 when the frame is unvoiced or in a step's first 300 ms. */
export type ReadingListener = (levelDb: number, f0Hz: number) => void;

/** What one sung step leaves behind: about 10 kB, independent of A4. Arrays are by frame. */
export interface StepAnalysis {
  /** The noise floor that the step was measured against. */
  noiseFloorDb: number;
  /** 0 for an unvoiced frame. */
  f0sHz: Float32Array;
  /** -100 for an ignored frame. */
  levelsDb: Float32Array;
  /** 0 for a frame whose spectrum was not sampled. */
  centroidsHz: Float32Array;
  clippedFrameCount: number;
}

export interface StepAnalyzer {
  /** Accepts chunks of any size and keeps no reference to them. */
  push(samples: Int16Array): void;
  finish(): StepAnalysis;
}

export function createStepAnalyzer(
  step: SungStep,
  room: RoomProfile,
  onReading?: ReadingListener,
): StepAnalyzer {
  const { noiseFloorDb } = room;
  const sampleCapacity = getStepSampleCount(step);
  const levelsDb = new Float32Array(getFrameCount(sampleCapacity)).fill(MIN_LEVEL_DB);
  const centroidsHz = new Float32Array(levelsDb.length);
  const computePowerSpectrum = createSpectrumAnalyzer();
  const powers = new Float32Array(BIN_COUNT);
  let voicedFrameCount = 0;
  let clippedFrameCount = 0;

  function recordFrame(frame: Frame, levelDb: number, f0Hz: number, isClipped: boolean): void {
    if (frame.index >= IGNORED_FRAME_COUNT) {
      levelsDb[frame.index] = levelDb;
      clippedFrameCount += isClipped ? 1 : 0;
    }
    // Half an interval in, so that the first sample is not the onset of the first note.
    if (
      f0Hz > 0 &&
      ++voicedFrameCount % SPECTRUM_INTERVAL_FRAMES === SPECTRUM_INTERVAL_FRAMES / 2
    ) {
      computePowerSpectrum(frame, powers);
      centroidsHz[frame.index] = getCentroidHz(powers, room.powers);
    }
    onReading?.(levelDb, f0Hz);
  }

  const tracker = createPitchTracker({
    sampleCapacity,
    noiseFloorDb,
    firstFrameIndex: IGNORED_FRAME_COUNT,
    onFrame: recordFrame,
  });

  function finish(): StepAnalysis {
    return { noiseFloorDb, f0sHz: tracker.getF0sHz(), levelsDb, centroidsHz, clippedFrameCount };
  }

  return { push: tracker.push, finish };
}
