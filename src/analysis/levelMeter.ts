import { FRAME_SIZE, FULL_SCALE, HOPS_PER_FRAME } from './frames';

/** Digital silence reads as this level, since JSON cannot hold -Infinity. */
export const MIN_LEVEL_DB = -100;

/** A sample within 1% of full scale counts as clipped. */
const CLIPPED_SQUARE = (0.99 * FULL_SCALE) ** 2;

export interface LevelMeter {
  pushHop(hop: Int16Array): void;
  /** RMS level in dBFS of the latest frame, without its DC offset. */
  getLevelDb(): number;
  isHopClipped(): boolean;
}

export function convertDbToPowerRatio(levelDb: number): number {
  return 10 ** (levelDb / 10);
}

export function createLevelMeter(): LevelMeter {
  const hopSums = new Float64Array(HOPS_PER_FRAME);
  const hopSquareSums = new Float64Array(HOPS_PER_FRAME);
  let hopIndex = 0;
  let isClipped = false;

  function pushHop(hop: Int16Array): void {
    const sampleCount = hop.length;
    let sum = 0;
    let squareSum = 0;
    let peakSquare = 0;
    for (let index = 0; index < sampleCount; index++) {
      const sample = hop[index];
      const square = sample * sample;
      sum += sample;
      squareSum += square;
      if (square > peakSquare) {
        peakSquare = square;
      }
    }
    hopSums[hopIndex] = sum;
    hopSquareSums[hopIndex] = squareSum;
    hopIndex = (hopIndex + 1) % HOPS_PER_FRAME;
    isClipped = peakSquare >= CLIPPED_SQUARE;
  }

  function getLevelDb(): number {
    let mean = 0;
    let meanSquare = 0;
    for (let index = 0; index < HOPS_PER_FRAME; index++) {
      mean += hopSums[index] / FRAME_SIZE;
      meanSquare += hopSquareSums[index] / FRAME_SIZE;
    }
    const power = Math.max(0, meanSquare - mean * mean) / (FULL_SCALE * FULL_SCALE);
    return Math.max(MIN_LEVEL_DB, 10 * Math.log10(power));
  }

  return { pushHop, getLevelDb, isHopClipped: () => isClipped };
}
