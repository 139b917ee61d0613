import { createFramer, getFrameCount, IGNORED_FRAME_COUNT, type Frame } from './frames';
import { createLevelMeter, MIN_LEVEL_DB } from './levelMeter';
import { BIN_COUNT, createSpectrumAnalyzer, SPECTRUM_INTERVAL_FRAMES } from './spectrum';
import { getMedian } from './statistics';
import type { ReadingListener } from './stepAnalyzer';
import { getStepSampleCount } from './steps';

/** A room whose noise floor is above this level is too noisy. */
export const MAX_NOISE_FLOOR_DB = -45;

/** A frame this far above the noise floor holds an event, such as a cough, and not the room. */
const MAX_ROOM_EXCESS_DB = 6;

export interface RoomProfile {
  /** The median frame level in dBFS, at least -100. */
  noiseFloorDb: number;
  /** The room's mean power spectrum. */
  powers: Float32Array;
}

export interface RoomAnalyzer {
  push(samples: Int16Array): void;
  finish(): RoomProfile;
}

/** Measures the silence step. `onReading` always receives an `f0Hz` of 0. */
export function createRoomAnalyzer(onReading?: ReadingListener): RoomAnalyzer {
  const frameCapacity = getFrameCount(getStepSampleCount('silence')) - IGNORED_FRAME_COUNT;
  const levelMeter = createLevelMeter();
  const computePowerSpectrum = createSpectrumAnalyzer();
  const levelsDb = new Float32Array(frameCapacity);
  const spectra = Array.from(
    { length: Math.ceil(frameCapacity / SPECTRUM_INTERVAL_FRAMES) },
    () => new Float32Array(BIN_COUNT),
  );
  let frameCount = 0;

  function analyzeHop(frame: Frame): void {
    levelMeter.pushHop(frame.hop);
    if (frame.index < 0 || frameCount === frameCapacity) {
      return;
    }
    const levelDb = levelMeter.getLevelDb();
    if (frame.index >= IGNORED_FRAME_COUNT) {
      if (frameCount % SPECTRUM_INTERVAL_FRAMES === 0) {
        computePowerSpectrum(frame, spectra[frameCount / SPECTRUM_INTERVAL_FRAMES]);
      }
      levelsDb[frameCount++] = levelDb;
    }
    onReading?.(levelDb, 0);
  }

  function finish(): RoomProfile {
    const noiseFloorDb =
      frameCount > 0 ? getMedian(levelsDb.subarray(0, frameCount)) : MIN_LEVEL_DB;
    const roomSpectra = spectra.filter((_, spectrumIndex) => {
      const frameIndex = spectrumIndex * SPECTRUM_INTERVAL_FRAMES;
      return frameIndex < frameCount && levelsDb[frameIndex] <= noiseFloorDb + MAX_ROOM_EXCESS_DB;
    });
    return { noiseFloorDb, powers: averageSpectra(roomSpectra) };
  }

  return { push: createFramer(analyzeHop), finish };
}

function averageSpectra(spectra: Float32Array[]): Float32Array {
  const meanPowers = new Float32Array(BIN_COUNT);
  const binCount = meanPowers.length;
  const weight = 1 / spectra.length;
  for (const powers of spectra) {
    for (let bin = 0; bin < binCount; bin++) {
      meanPowers[bin] += weight * powers[bin];
    }
  }
  return meanPowers;
}
