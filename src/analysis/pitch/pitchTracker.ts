import { createFramer, getFrameCount, type Frame } from '../frames';
import { convertDbToPowerRatio, createLevelMeter } from '../levelMeter';
import { createPitchPath } from './pitchPath';
import { createYin } from './yin';

/** A voiced frame is at least this far above the noise floor. */
const MIN_VOICED_MARGIN_DB = 12;

export function isAboveNoise(levelDb: number, noiseFloorDb: number): boolean {
  return levelDb >= noiseFloorDb + MIN_VOICED_MARGIN_DB;
}

export interface PitchTrackerOptions {
  /** Samples beyond this count are ignored. */
  sampleCapacity: number;
  noiseFloorDb: number;
  /** Frames before this index are unvoiced. */
  firstFrameIndex?: number;
  /** `f0Hz` is 0 for an unvoiced frame. Later frames can still change its octave. */
  onFrame?(frame: Frame, levelDb: number, f0Hz: number, isClipped: boolean): void;
}

export interface PitchTracker {
  push(samples: Int16Array): void;
  /** The pitch of every frame; 0 when it is unvoiced. */
  getF0sHz(): Float32Array;
}

export function createPitchTracker(options: PitchTrackerOptions): PitchTracker {
  const { sampleCapacity, noiseFloorDb, firstFrameIndex = 0, onFrame } = options;
  const frameCapacity = getFrameCount(sampleCapacity);
  const levelMeter = createLevelMeter();
  const yin = createYin();
  const path = createPitchPath(frameCapacity);

  function analyzeHop(frame: Frame): void {
    levelMeter.pushHop(frame.hop);
    yin.pushHop(frame.hop);
    if (frame.index < 0 || frame.index >= frameCapacity) {
      return;
    }
    const levelDb = levelMeter.getLevelDb();
    let f0Hz = 0;
    if (frame.index >= firstFrameIndex && isAboveNoise(levelDb, noiseFloorDb)) {
      const noiseShare = convertDbToPowerRatio(noiseFloorDb - levelDb);
      f0Hz = path.addFrame(frame.index, yin.findCandidates(noiseShare));
    }
    onFrame?.(frame, levelDb, f0Hz, levelMeter.isHopClipped());
  }

  return { push: createFramer(analyzeHop), getF0sHz: path.getF0sHz };
}
