export const MAX_CANDIDATE_COUNT = 4;

/** The possible pitches of one frame. The arrays are valid below `count`. */
export interface Candidates {
  count: number;
  f0sHz: Float64Array;
  /** Lower is likelier. Comparable within one frame only. */
  costs: Float64Array;
}

export function createCandidates(): Candidates {
  return {
    count: 0,
    f0sHz: new Float64Array(MAX_CANDIDATE_COUNT),
    costs: new Float64Array(MAX_CANDIDATE_COUNT),
  };
}

/** Appends a candidate. When the list is full, it replaces the costliest one if it is cheaper. */
export function addCandidate(candidates: Candidates, f0Hz: number, cost: number): void {
  let index = candidates.count;
  if (index < MAX_CANDIDATE_COUNT) {
    candidates.count += 1;
  } else {
    index = findMaxIndex(candidates.costs);
    if (candidates.costs[index] <= cost) {
      return;
    }
  }
  candidates.f0sHz[index] = f0Hz;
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
