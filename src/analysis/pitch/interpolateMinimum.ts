/** The interpolation reads this many values on each side of a minimum. */
export const INTERPOLATION_RADIUS = 8;

/** The curve is evaluated at every quarter of a lag, from one lag below to one lag above. */
const STEPS_PER_LAG = 4;
const STEP_COUNT = 2 * STEPS_PER_LAG + 1;
const TAP_COUNT = 2 * INTERPOLATION_RADIUS + 1;

export interface Minimum {
  position: number;
  value: number;
}

/** The weights of a windowed sinc that give the curve's value `offset` lags from the centre. */
function createKernel(offset: number): number[] {
  const weights = Array.from({ length: TAP_COUNT }, (_, tap) => {
    const angle = Math.PI * (tap - INTERPOLATION_RADIUS - offset);
    const windowAngle = Math.min(Math.PI, Math.abs(angle) / INTERPOLATION_RADIUS);
    return (angle === 0 ? 1 : Math.sin(angle) / angle) * (1 + Math.cos(windowAngle)) ** 2;
  });
  const weightSum = weights.reduce((sum, weight) => sum + weight);
  return weights.map(weight => weight / weightSum);
}

const KERNELS = Array.from({ length: STEP_COUNT }, (_, step) =>
  createKernel(step / STEPS_PER_LAG - 1),
);

/** A function of the lag is even, so the values below lag 0 mirror those above it. */
function evaluateCurve(values: ArrayLike<number>, lag: number, step: number): number {
  const kernel = KERNELS[step];
  const tapCount = kernel.length;
  let sum = 0;
  for (let tap = 0, index = lag - INTERPOLATION_RADIUS; tap < tapCount; tap++, index++) {
    sum += kernel[tap] * values[index < 0 ? -index : index];
  }
  return sum;
}

/**
 * Writes to `minimum` the lowest point of the band-limited curve through `values` around `lag`,
 * which must be a local minimum. A parabola through three whole lags would be cents off for a
 * bright voice, and would make its dip so shallow that a multiple of the period wins.
 */
export function interpolateMinimum(values: ArrayLike<number>, lag: number, minimum: Minimum): void {
  const direction = values[lag + 1] < values[lag - 1] ? 1 : -1;
  let step = STEPS_PER_LAG;
  let behind = evaluateCurve(values, lag, step - direction);
  let center = values[lag];
  let ahead = evaluateCurve(values, lag, step + direction);
  for (let moveCount = 1; ahead < center && moveCount < STEPS_PER_LAG; moveCount++) {
    step += direction;
    behind = center;
    center = ahead;
    ahead = evaluateCurve(values, lag, step + direction);
  }

  // A parabola through the three lowest quarter lags.
  const slope = (ahead - behind) / 2;
  const curvature = ahead + behind - 2 * center;
  const offset = curvature > Math.abs(slope) ? -slope / curvature : 0;
  minimum.position = lag - 1 + (step + direction * offset) / STEPS_PER_LAG;
  minimum.value = center + (slope * offset) / 2;
}
