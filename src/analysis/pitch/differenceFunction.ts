import { DECIMATED_FRAME_SIZE, DECIMATED_HOP_SIZE } from './decimator';

/**
 * YIN's integration window is the middle half of the frame: two blocks of one hop each. The newer
 * block is the next frame's older block, so each frame adds only one block of work.
 */
const BLOCK_SIZE = DECIMATED_HOP_SIZE;
const NEWER_BLOCK_START = DECIMATED_FRAME_SIZE / 2;
const OLDER_BLOCK_START = NEWER_BLOCK_START - BLOCK_SIZE;
export const INTEGRATION_WINDOW_SIZE = 2 * BLOCK_SIZE;

/** One pass over a block sums this many lags, which share its array reads. */
const LAGS_PER_PASS = 4;

/**
 * A block starts about half a lag early, which centres the compared samples on the frame at any
 * pitch. The shift is constant over this many lags, so that neighbouring lags stay comparable.
 */
const LAGS_PER_SHIFT = 32;

interface Block {
  /** The sum of squared differences, by lag. */
  sums: Float64Array;
  /** `sums` is valid below this lag. */
  lagCount: number;
}

/** YIN's difference function, computed only as far as a frame's search needs it. */
export interface DifferenceFunction {
  /** By lag; valid below the lag count that `extend` last returned. */
  values: Float64Array;
  /** Call once after every hop. */
  advance(): void;
  /** Makes `values` valid up to `lag` and returns the number of valid lags. */
  extend(lag: number): number;
}

export function createDifferenceFunction(frame: Float64Array, maxLag: number): DifferenceFunction {
  const capacity = maxLag + LAGS_PER_PASS;
  const values = new Float64Array(capacity);
  let older: Block = { sums: new Float64Array(capacity), lagCount: 0 };
  let newer: Block = { sums: new Float64Array(capacity), lagCount: 0 };

  function advance(): void {
    const expired = older;
    older = newer;
    newer = expired;
    newer.lagCount = 0;
  }

  function extend(lag: number): number {
    while (newer.lagCount <= lag) {
      const firstLag = newer.lagCount;
      if (older.lagCount === firstLag) {
        extendBlock(older, frame, OLDER_BLOCK_START);
      }
      extendBlock(newer, frame, NEWER_BLOCK_START);
      for (let index = firstLag; index < newer.lagCount; index++) {
        values[index] = older.sums[index] + newer.sums[index];
      }
    }
    return newer.lagCount;
  }

  return { values, advance, extend };
}

/** Adds the next LAGS_PER_PASS lags to `block`. Most of the analysis time is spent here. */
function extendBlock(block: Block, frame: Float64Array, blockStart: number): void {
  const lag = block.lagCount;
  const startIndex = blockStart - (lag - (lag % LAGS_PER_SHIFT) + LAGS_PER_SHIFT / 2) / 2;
  const endIndex = startIndex + BLOCK_SIZE;
  const lastLag = lag + 3;
  let lagged0 = frame[startIndex + lag];
  let lagged1 = frame[startIndex + lag + 1];
  let lagged2 = frame[startIndex + lag + 2];
  let sum0 = 0;
  let sum1 = 0;
  let sum2 = 0;
  let sum3 = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const sample = frame[index];
    const lagged3 = frame[index + lastLag];
    const difference0 = sample - lagged0;
    const difference1 = sample - lagged1;
    const difference2 = sample - lagged2;
    const difference3 = sample - lagged3;
    sum0 += difference0 * difference0;
    sum1 += difference1 * difference1;
    sum2 += difference2 * difference2;
    sum3 += difference3 * difference3;
    lagged0 = lagged1;
    lagged1 = lagged2;
    lagged2 = lagged3;
  }
  block.sums[lag] = sum0;
  block.sums[lag + 1] = sum1;
  block.sums[lag + 2] = sum2;
  block.sums[lag + 3] = sum3;
  block.lagCount = lag + LAGS_PER_PASS;
}
