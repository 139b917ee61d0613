/** The interpolation reads this many values on each side of a minimum. */
export const INTERPOLATION_RADIUS = 2;

/** Newton's method starts within half a sample of the minimum and converges in two steps. */
const NEWTON_STEP_COUNT = 2;

export interface Minimum {
  position: number;
  value: number;
}

/**
 * Writes to `minimum` the lowest point of the quartic through the five values around `index`,
 * which must be a local minimum. A parabola would be several cents off for a high voice, whose
 * period spans few samples.
 */
export function interpolateMinimum(
  values: ArrayLike<number>,
  index: number,
  minimum: Minimum,
): void {
  const center = values[index];
  const innerSlope = values[index + 1] - values[index - 1];
  const outerSlope = values[index + 2] - values[index - 2];
  const innerCurvature = values[index + 1] + values[index - 1] - 2 * center;
  const outerCurvature = values[index + 2] + values[index - 2] - 2 * center;
  const linear = (8 * innerSlope - outerSlope) / 12;
  const quadratic = (16 * innerCurvature - outerCurvature) / 24;
  const cubic = (outerSlope - 2 * innerSlope) / 12;
  const quartic = (outerCurvature - 4 * innerCurvature) / 24;

  let offset = -innerSlope / (2 * innerCurvature);
  for (let step = 0; step < NEWTON_STEP_COUNT; step++) {
    const slope = linear + offset * (2 * quadratic + offset * (3 * cubic + offset * 4 * quartic));
    const curvature = 2 * quadratic + offset * (6 * cubic + offset * 12 * quartic);
    const nextOffset = offset - slope / curvature;
    if (Math.abs(nextOffset) < 1) {
      offset = nextOffset;
    }
  }
  minimum.position = index + offset;
  minimum.value =
    center + offset * (linear + offset * (quadratic + offset * (cubic + offset * quartic)));
}
