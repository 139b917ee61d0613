import { addCandidate, createCandidates, type Candidates } from './candidates';
import { createDecimator, DECIMATED_RATE_HZ } from './decimator';
import { createDifferenceFunction } from './differenceFunction';
import { interpolateMinimum, INTERPOLATION_RADIUS } from './interpolateMinimum';
import { getLowBandAperiodicity } from './lowBandAperiodicity';

const MIN_F0_HZ = 55;
const MAX_F0_HZ = 2200;
const MAX_LAG = Math.ceil(DECIMATED_RATE_HZ / MIN_F0_HZ);

// Aperiodicity is the depth of a dip in YIN's cumulative mean normalised difference function:
// 1 - confidence.

/** A frame is voiced at a confidence of 0.85 or more. */
const MAX_VOICED_APERIODICITY = 1 - 0.85;
/** Up to this value, the confidence is read again on the first harmonics alone. */
const MAX_RECHECKED_APERIODICITY = 0.25;
/** A shallower dip is not a candidate. */
const MAX_CANDIDATE_APERIODICITY = 0.45;

/** The aperiodicity of a clear voice. Differences well below it say nothing about the period. */
const VOICE_APERIODICITY = 0.01;
/** Hum with a share r of the power adds up to 2r to one dip and nothing to another. */
const NOISE_APERIODICITY_FACTOR = 2;

/** Every multiple of the period is a dip too, so each octave down adds this cost. */
const COST_PER_OCTAVE = 0.7;
/** A weak dip far above a clear one is a ringing formant, so it is ahead by one octave at most. */
const MAX_WEAK_DIP_OCTAVES = 1;
/** The search stops where every further candidate would cost this much more than one found. */
const MAX_EXCESS_COST = 0.3;

/**
 * The difference at lag 1 exceeds this share of that at lag 2 when the power lies above 3 kHz. Such
 * a sound is an alarm, and its period is too short to interpolate.
 */
const MAX_FIRST_LAG_RATIO = 0.6;

export interface Yin {
  pushHop(hop: Int16Array): void;
  /**
   * There are none when the frame is unvoiced. `noiseShare` is the room's share of the frame's
   * power. The next call reuses the result.
   */
  findCandidates(noiseShare: number): Candidates;
}

/** YIN (de Cheveigné and Kawahara, 2002), which keeps several dips where the paper takes one. */
export function createYin(): Yin {
  const decimator = createDecimator();
  const difference = createDifferenceFunction(decimator.frame, MAX_LAG + INTERPOLATION_RADIUS);
  const candidates = createCandidates();
  const dip = { position: 0, value: 0 };
  const deepestDip = { position: 0, value: 0, octaveCost: 0 };

  function pushHop(hop: Int16Array): void {
    decimator.pushHop(hop);
    difference.advance();
  }

  /** Records the dip at `lag` and returns the longest lag that is still worth searching. */
  function recordDip(lag: number, cumulativeMean: number, tolerance: number): number {
    interpolateMinimum(difference.values, lag, dip);
    const aperiodicity = Math.max(0, dip.value / cumulativeMean);
    if (aperiodicity > MAX_CANDIDATE_APERIODICITY) {
      return MAX_LAG;
    }
    const depthCost = Math.log(1 + aperiodicity / tolerance);
    const octaveCost = getOctaveCost(dip.position);
    addCandidate(candidates, DECIMATED_RATE_HZ / dip.position, depthCost + octaveCost);
    if (aperiodicity < deepestDip.value) {
      deepestDip.position = dip.position;
      deepestDip.value = aperiodicity;
      deepestDip.octaveCost = octaveCost;
    }
    return aperiodicity > MAX_VOICED_APERIODICITY
      ? MAX_LAG
      : dip.position * 2 ** ((depthCost + MAX_EXCESS_COST) / COST_PER_OCTAVE);
  }

  /** The cost of being a multiple of the deepest dip so far. The first dip has none. */
  function getOctaveCost(period: number): number {
    if (candidates.count === 0) {
      return 0;
    }
    const octaves = Math.log2(period / deepestDip.position);
    const maxOctaves = deepestDip.value > MAX_VOICED_APERIODICITY ? MAX_WEAK_DIP_OCTAVES : Infinity;
    return deepestDip.octaveCost + COST_PER_OCTAVE * Math.min(octaves, maxOctaves);
  }

  function searchDips(tolerance: number): void {
    const { values } = difference;
    let lastLag = MAX_LAG;
    let validLagCount = 0;
    let cumulativeSum = 0;
    for (let lag = 1; lag <= lastLag; lag++) {
      if (lag + INTERPOLATION_RADIUS >= validLagCount) {
        validLagCount = difference.extend(lag + INTERPOLATION_RADIUS);
      }
      const value = values[lag];
      cumulativeSum += value;
      const cumulativeMean = cumulativeSum / lag;
      if (value < cumulativeMean && value < values[lag - 1] && value <= values[lag + 1]) {
        lastLag = Math.min(lastLag, recordDip(lag, cumulativeMean, tolerance));
      }
    }
  }

  function isConfident(): boolean {
    return (
      deepestDip.value <= MAX_VOICED_APERIODICITY ||
      (deepestDip.value <= MAX_RECHECKED_APERIODICITY &&
        getLowBandAperiodicity(decimator.frame, deepestDip.position) <= MAX_VOICED_APERIODICITY)
    );
  }

  function findCandidates(noiseShare: number): Candidates {
    candidates.count = 0;
    deepestDip.value = Infinity;
    searchDips(VOICE_APERIODICITY + NOISE_APERIODICITY_FACTOR * noiseShare);
    const { values } = difference;
    if (values[1] > MAX_FIRST_LAG_RATIO * values[2] || !isConfident()) {
      candidates.count = 0;
    }
    return candidates;
  }

  return { pushHop, findCandidates };
}

export function isInPitchRange(f0Hz: number): boolean {
  return f0Hz >= MIN_F0_HZ && f0Hz <= MAX_F0_HZ;
}
