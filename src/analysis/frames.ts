import { SAMPLE_RATE_HZ } from './steps';

export const FRAME_SIZE = 2048;
export const HOP_SIZE = 512;
export const HOPS_PER_FRAME = FRAME_SIZE / HOP_SIZE;
export const FRAME_RATE_HZ = SAMPLE_RATE_HZ / HOP_SIZE;

/** The magnitude of a 16-bit sample at 0 dBFS. */
export const FULL_SCALE = 32768;

/** The microphone records the haptic motor at the start of a step as a pitch near 165 Hz. */
const IGNORED_START_S = 0.3;
export const IGNORED_FRAME_COUNT = Math.ceil(IGNORED_START_S * FRAME_RATE_HZ);

/** The number of whole frames in `sampleCount` samples. */
export function getFrameCount(sampleCount: number): number {
  return Math.max(0, Math.floor((sampleCount - FRAME_SIZE) / HOP_SIZE) + 1);
}

/** The time of the frame's centre. */
export function getFrameTimeS(frameIndex: number): number {
  return (frameIndex * HOP_SIZE + FRAME_SIZE / 2) / SAMPLE_RATE_HZ;
}

export function convertSecondsToFrames(durationS: number): number {
  return Math.round(durationS * FRAME_RATE_HZ);
}

/** The latest FRAME_SIZE samples, as a ring buffer. */
export interface Frame {
  ring: Int16Array;
  /** Index in `ring` of the oldest sample. */
  startIndex: number;
  /** A view of the newest HOP_SIZE samples. */
  hop: Int16Array;
  /** Counts from 0 at the first whole frame, so it is negative for the first three hops. */
  index: number;
}

/** Cuts chunks of any size into hops. `onHop` receives the same, updated object every time. */
export function createFramer(onHop: (frame: Frame) => void): (samples: Int16Array) => void {
  const ring = new Int16Array(FRAME_SIZE);
  const hops = Array.from({ length: HOPS_PER_FRAME }, (_, hopIndex) =>
    ring.subarray(hopIndex * HOP_SIZE, (hopIndex + 1) * HOP_SIZE),
  );
  const frame: Frame = { ring, startIndex: 0, hop: hops[0], index: -HOPS_PER_FRAME };
  let writeIndex = 0;

  return function pushSamples(samples) {
    let readIndex = 0;
    while (readIndex < samples.length) {
      const count = Math.min(HOP_SIZE - (writeIndex % HOP_SIZE), samples.length - readIndex);
      ring.set(samples.subarray(readIndex, readIndex + count), writeIndex);
      readIndex += count;
      writeIndex += count;
      if (writeIndex % HOP_SIZE === 0) {
        frame.hop = hops[writeIndex / HOP_SIZE - 1];
        writeIndex %= FRAME_SIZE;
        frame.startIndex = writeIndex;
        frame.index += 1;
        onHop(frame);
      }
    }
  };
}
