import { INTEGRATION_WINDOW_SIZE } from './differenceFunction';

/** A moving average over a quarter of the period keeps the first three harmonics. */
const SMOOTHING_PERIODS = 0.25;

/**
 * The aperiodic share of the power in the first harmonics of `period` (in samples): 0 for an exact
 * repetition, about 1 for noise. Where the pitch moves fast, as in a scoop or a wide vibrato, the
 * upper harmonics of a low voice stop repeating while these still do.
 */
export function getLowBandAperiodicity(frame: Float64Array, period: number): number {
  const lag = Math.round(period);
  const width = Math.ceil(period * SMOOTHING_PERIODS);
  const startIndex = Math.floor((frame.length - INTEGRATION_WINDOW_SIZE - lag - width) / 2);
  const endIndex = startIndex + INTEGRATION_WINDOW_SIZE;
  let earlier = 0;
  let later = 0;
  for (let index = startIndex; index < startIndex + width; index++) {
    earlier += frame[index];
    later += frame[index + lag];
  }
  let differenceEnergy = 0;
  let energy = 0;
  for (let index = startIndex; index < endIndex; index++) {
    differenceEnergy += (earlier - later) * (earlier - later);
    energy += earlier * earlier + later * later;
    earlier += frame[index + width] - frame[index];
    later += frame[index + lag + width] - frame[index + lag];
  }
  return energy > 0 ? differenceEnergy / energy : 1;
}
