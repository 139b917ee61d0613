import { getFrameTimeS } from './frames';
import type { Run } from './runs';
import { roundToDecimals } from './statistics';
import type { SungStep } from './steps';
import type { TracePoint } from './summaryTypes';

/** Every third frame gives about 29 points a second. */
const FRAMES_PER_POINT = 3;

/** Frames this close to a counted note are part of its hold. */
const HOLD_TOLERANCE_SEMITONES = 0.25;

function createTracePoint(frameIndex: number, midi: number): TracePoint {
  return { timeS: roundToDecimals(getFrameTimeS(frameIndex), 3), midi: roundToDecimals(midi, 2) };
}

export function convertRunToTrace({ startFrame, midis }: Run): TracePoint[] {
  const points: TracePoint[] = [];
  for (let index = 0; index < midis.length; index += FRAMES_PER_POINT) {
    points.push(createTracePoint(startFrame + index, midis[index]));
  }
  return points;
}

/** The middle of the longest hold at `midi`, or the nearest frame when there is no hold. */
export function locateNote(
  contours: { step: SungStep; runs: Run[] }[],
  midi: number,
): TracePoint & { step: SungStep } {
  let best = { step: contours[0].step, frameIndex: 0, score: -Infinity };
  for (const { step, runs } of contours) {
    for (const { startFrame, midis } of runs) {
      let holdFrames = 0;
      for (let index = 0; index < midis.length; index++) {
        const distance = Math.abs(midis[index] - midi);
        holdFrames = distance <= HOLD_TOLERANCE_SEMITONES ? holdFrames + 1 : 0;
        const score = holdFrames > 0 ? holdFrames : -distance;
        if (score > best.score) {
          best = { step, frameIndex: startFrame + index - Math.floor(holdFrames / 2), score };
        }
      }
    }
  }
  return { ...createTracePoint(best.frameIndex, midi), step: best.step };
}
