// Every function here needs at least one value.

export function getMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function getStandardDeviation(values: readonly number[]): number {
  const mean = getMean(values);
  return Math.sqrt(getMean(values.map(value => (value - mean) ** 2)));
}

/** Linearly interpolated percentiles; each of `percents` is from 0 to 100. */
export function getPercentiles(values: ArrayLike<number>, percents: number[]): number[] {
  const sorted = new Float64Array(values).sort();
  return percents.map(percent => {
    const position = (percent / 100) * (sorted.length - 1);
    const lower = sorted[Math.floor(position)];
    return lower + (sorted[Math.ceil(position)] - lower) * (position % 1);
  });
}

export function getMedian(values: ArrayLike<number>): number {
  return getPercentiles(values, [50])[0];
}

/**
 * The centred moving average over `width` values, which may be fractional. Near either end the
 * window keeps its width and stops moving, so it still cancels an oscillation of that period.
 */
export function getMovingAverage(values: readonly number[], width: number): number[] {
  const count = values.length;
  const windowWidth = Math.min(width, count);
  const prefixSums = [0];
  values.forEach((value, index) => prefixSums.push(prefixSums[index] + value));

  function getSumBefore(position: number): number {
    const index = Math.min(Math.floor(position), count - 1);
    return prefixSums[index] + (position - index) * values[index];
  }

  return values.map((_, index) => {
    const start = clamp(index + 0.5 - windowWidth / 2, 0, count - windowWidth);
    return (getSumBefore(start + windowWidth) - getSumBefore(start)) / windowWidth;
  });
}

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}
