import { MAX_CANDIDATE_COUNT, type Candidates } from './candidates';
import { isInPitchRange } from './yin';

/** The cost of moving one octave between adjacent frames, in the units of a candidate's cost. */
const COST_PER_OCTAVE_JUMP = 4;

/** After an unvoiced gap of this many frames (93 ms) a jump costs half as much. */
const HALF_COST_GAP_FRAMES = 8;

/**
 * Chooses one candidate per frame so that the summed cost of the candidates and of the jumps
 * between them is least (the Viterbi algorithm). One frame alone cannot tell a strong second
 * harmonic from a subharmonic; its neighbours can.
 */
export interface PitchPath {
  /** Returns the frame's pitch as far as is known now, or 0 when it is unvoiced. */
  addFrame(frameIndex: number, candidates: Candidates): number;
  /** The final pitch of every frame; 0 when it is unvoiced or was never added. */
  getF0sHz(): Float32Array;
}

export function createPitchPath(frameCapacity: number): PitchPath {
  // A node is one candidate of one frame, at index frameIndex * MAX_CANDIDATE_COUNT + slot.
  const nodeF0sHz = new Float32Array(frameCapacity * MAX_CANDIDATE_COUNT);
  const previousNodes = new Int32Array(frameCapacity * MAX_CANDIDATE_COUNT);
  let previous = createColumn();
  let current = createColumn();
  let bestNode = -1;

  function addNode(slot: number, candidates: Candidates, jumpCost: number): void {
    const f0Hz = candidates.f0sHz[slot];
    const octave = Math.log2(f0Hz);
    let pathCost = 0;
    let previousNode = -1;
    for (let previousSlot = 0; previousSlot < previous.count; previousSlot++) {
      const jump = Math.abs(octave - previous.octaves[previousSlot]);
      const cost = previous.pathCosts[previousSlot] + jumpCost * jump;
      if (previousNode < 0 || cost < pathCost) {
        pathCost = cost;
        previousNode = previous.frameIndex * MAX_CANDIDATE_COUNT + previousSlot;
      }
    }
    const node = current.frameIndex * MAX_CANDIDATE_COUNT + slot;
    nodeF0sHz[node] = isInPitchRange(f0Hz) ? f0Hz : 0;
    previousNodes[node] = previousNode;
    current.octaves[slot] = octave;
    current.pathCosts[slot] = pathCost + candidates.costs[slot];
  }

  function addFrame(frameIndex: number, candidates: Candidates): number {
    if (candidates.count === 0) {
      return 0;
    }
    const expired = previous;
    previous = current;
    current = expired;
    current.frameIndex = frameIndex;
    current.count = candidates.count;

    const gapFrames = frameIndex - previous.frameIndex - 1;
    const jumpCost = COST_PER_OCTAVE_JUMP / (1 + gapFrames / HALF_COST_GAP_FRAMES);
    let bestSlot = 0;
    for (let slot = 0; slot < candidates.count; slot++) {
      addNode(slot, candidates, jumpCost);
      if (current.pathCosts[slot] < current.pathCosts[bestSlot]) {
        bestSlot = slot;
      }
    }
    bestNode = frameIndex * MAX_CANDIDATE_COUNT + bestSlot;
    return nodeF0sHz[bestNode];
  }

  function getF0sHz(): Float32Array {
    const f0sHz = new Float32Array(frameCapacity);
    for (let node = bestNode; node >= 0; node = previousNodes[node]) {
      f0sHz[Math.floor(node / MAX_CANDIDATE_COUNT)] = nodeF0sHz[node];
    }
    return f0sHz;
  }

  return { addFrame, getF0sHz };
}

/** The cheapest path to each candidate of one frame. */
function createColumn() {
  return {
    frameIndex: -1,
    count: 0,
    octaves: new Float64Array(MAX_CANDIDATE_COUNT),
    pathCosts: new Float64Array(MAX_CANDIDATE_COUNT),
  };
}
