import { BIN_WIDTH_HZ } from './spectrum';
import type { TimbreLabel } from './summaryTypes';

export const DARK_BELOW_HZ = 1200;
export const BRIGHT_ABOVE_HZ = 2200;

/** Bins 0 to 2 hold DC offset and rumble. */
const FIRST_BIN = 3;

/** A bin counts above this multiple of the room's mean power, which noise passes in 1 bin of 8,000. */
const NOISE_GATE_FACTOR = 9;

/**
 * A bin counts above this share of the frame's power (-51 dB), which is where the noise gate lies
 * under white noise 30 dB below the voice. Counting weaker bins would make a quieter room brighter.
 */
const MIN_POWER_SHARE = 8e-6;

/** The magnitude-weighted centroid of `powers` less `roomPowers`; 0 when no bin counts. */
export function getCentroidHz(powers: Float32Array, roomPowers: Float32Array): number {
  const binCount = powers.length;
  let totalPower = 0;
  for (let bin = FIRST_BIN; bin < binCount; bin++) {
    totalPower += powers[bin];
  }
  const minPower = totalPower * MIN_POWER_SHARE;
  let magnitudeSum = 0;
  let weightedBinSum = 0;
  for (let bin = FIRST_BIN; bin < binCount; bin++) {
    const voicePower = powers[bin] - roomPowers[bin];
    if (voicePower > minPower && powers[bin] > NOISE_GATE_FACTOR * roomPowers[bin]) {
      const magnitude = Math.sqrt(voicePower);
      magnitudeSum += magnitude;
      weightedBinSum += bin * magnitude;
    }
  }
  return magnitudeSum > 0 ? (BIN_WIDTH_HZ * weightedBinSum) / magnitudeSum : 0;
}

export function getTimbreLabel(centroidHz: number): TimbreLabel {
  if (centroidHz < DARK_BELOW_HZ) {
    return 'dark';
  }
  return centroidHz > BRIGHT_ABOVE_HZ ? 'bright' : 'balanced';
}
