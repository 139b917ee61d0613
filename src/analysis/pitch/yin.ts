import { createDecimator, DECIMATED_RATE_HZ } from './decimator';
import { createDifferenceFunction } from './differenceFunction';
import { interpolateMinimum, INTERPOLATION_RADIUS, type Minimum } from './interpolateMinimum';

const MIN_F0_HZ = 55;
const MAX_F0_HZ = 2200;
const MAX_LAG = Math.ceil(DECIMATED_RATE_HZ / MIN_F0_HZ);

export const MAX_CANDIDATE_COUNT = 4;

/** A dip of the normalised difference function above this value is not a period. */
const MAX_APERIODICITY = 0.45;

/** Aperiodicity of a healthy voice. Differences well below it say nothing about the period. */
const VOICE_APERIODICITY = 0.02;

/** Noise with a share r of the power adds up to 2r to a dip, and a hum adds none to some dips. */
const NOISE_APERIODICITY_FACTOR = 2;

/** Every multiple of the period is a dip too, so each octave down adds this cost. */
const COST_PER_OCTAVE = 0.5;

/** A candidate that costs this much more than the best one is never chosen. */
const MAX_EXCESS_COST = 0.4;

/** The possible pitches of one frame. */
export interface Candidates {
  count: number;
  f0sHz: Float64Array;
  /** YIN's cumulative mean normalised difference: 1 - confidence. */
  aperiodicities: Float64Array;
  /** Lower is likelier. Comparable within one frame only. */
  costs: Float64Array;
}

export interface Yin {
  pushHop(hop: Int16Array): void;
  /** `noiseShare` is the room's share of the frame's power. The result is reused by the next call. */
  findCandidates(noiseShare: number): Candidates;
}

export function createYin(): Yin {
  const decimator = createDecimator();
  const difference = createDifferenceFunction(decimator.frame, MAX_LAG + INTERPOLATION_RADIUS);
  const dip: Minimum = { position: 0, value: 0 };
  const candidates: Candidates = {
    count: 0,
    f0sHz: new Float64Array(MAX_CANDIDATE_COUNT),
    aperiodicities: new Float64Array(MAX_CANDIDATE_COUNT),
    costs: new Float64Array(MAX_CANDIDATE_COUNT),
  };

  function pushHop(hop: Int16Array): void {
    decimator.pushHop(hop);
    difference.advance();
  }

  function findCandidates(noiseShare: number): Candidates {
    const { values } = difference;
    const tolerance = VOICE_APERIODICITY + NOISE_APERIODICITY_FACTOR * noiseShare;
    let lastLag = MAX_LAG;
    let validLagCount = 0;
    let cumulativeSum = 0;
    candidates.count = 0;
    for (let lag = 1; lag <= lastLag; lag++) {
      if (lag + INTERPOLATION_RADIUS >= validLagCount) {
        validLagCount = difference.extend(lag + INTERPOLATION_RADIUS);
      }
      const value = values[lag];
      cumulativeSum += value;
      const isDip =
        value * lag < cumulativeSum && value < values[lag - 1] && value <= values[lag + 1];
      if (!isDip) {
        continue;
      }
      interpolateMinimum(values, lag, dip);
      const aperiodicity = Math.max(0, (dip.value * lag) / cumulativeSum);
      if (aperiodicity < MAX_APERIODICITY) {
        const cost = Math.log(1 + aperiodicity / tolerance) + getLagCost(dip.position);
        addCandidate(candidates, DECIMATED_RATE_HZ / dip.position, aperiodicity, cost);
        lastLag = Math.min(lastLag, getLongestLag(cost + MAX_EXCESS_COST));
      }
    }
    return candidates;
  }

  return { pushHop, findCandidates };
}

export function isInPitchRange(f0Hz: number): boolean {
  return f0Hz >= MIN_F0_HZ && f0Hz <= MAX_F0_HZ;
}

function getLagCost(lag: number): number {
  return COST_PER_OCTAVE * Math.log2(lag);
}

/** The lag beyond which even a perfect dip costs more than `cost`, so that the search can stop. */
function getLongestLag(cost: number): number {
  return 2 ** (cost / COST_PER_OCTAVE);
}

/** Appends a candidate. When the list is full, it replaces the costliest one if it is cheaper. */
function addCandidate(
  candidates: Candidates,
  f0Hz: number,
  aperiodicity: number,
  cost: number,
): void {
  let index = candidates.count;
  if (index === MAX_CANDIDATE_COUNT) {
    index = findMaxIndex(candidates.costs);
    if (candidates.costs[index] <= cost) {
      return;
    }
  } else {
    candidates.count += 1;
  }
  candidates.f0sHz[index] = f0Hz;
  candidates.aperiodicities[index] = aperiodicity;
  candidates.costs[index] = cost;
}

function findMaxIndex(values: Float64Array): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++) {
    if (values[index] > values[maxIndex]) {
      maxIndex = index;
    }
  }
  return maxIndex;
}
