import { FRAME_SIZE, HOP_SIZE } from '../frames';
import { SAMPLE_RATE_HZ } from '../steps';

/** A quarter of the rate still holds five samples per period of the highest pitch. */
const DECIMATION_FACTOR = 4;
export const DECIMATED_RATE_HZ = SAMPLE_RATE_HZ / DECIMATION_FACTOR;
export const DECIMATED_FRAME_SIZE = FRAME_SIZE / DECIMATION_FACTOR;
export const DECIMATED_HOP_SIZE = HOP_SIZE / DECIMATION_FACTOR;

/** Just above the highest pitch. Higher partials add mostly breath noise and aliasing. */
const LOW_PASS_HZ = 2300;
/** The two sections of a fourth-order Butterworth filter. */
const LOW_PASS_Q_FACTORS = [0.5412, 1.3066];
/** Removes DC offset, and weakens hum, rumble and subharmonics. Low voices repeat all the same. */
const HIGH_PASS_HZ = 100;
/** Keeps the filter state out of the slow denormal range during digital silence. */
const DENORMAL_GUARD = 1e-6;

/** A two-pole resonator's feedback coefficients and last two outputs. */
interface PoleSection {
  feedback1: number;
  feedback2: number;
  output1: number;
  output2: number;
}

/** An impulse-invariant low-pass section. Its gain is not normalised: YIN ignores scale. */
function createPoleSection(qFactor: number): PoleSection {
  const angle = (2 * Math.PI * LOW_PASS_HZ) / SAMPLE_RATE_HZ;
  const damping = 1 / (2 * qFactor);
  const radius = Math.exp(-angle * damping);
  const feedback1 = 2 * radius * Math.cos(angle * Math.sqrt(1 - damping * damping));
  return { feedback1, feedback2: -radius * radius, output1: 0, output2: 0 };
}

export interface Decimator {
  /** The latest frame, band-limited, at DECIMATED_RATE_HZ and in arbitrary units. */
  frame: Float64Array;
  pushHop(hop: Int16Array): void;
}

export function createDecimator(): Decimator {
  const frame = new Float64Array(DECIMATED_FRAME_SIZE);
  const retainedSamples = frame.subarray(DECIMATED_HOP_SIZE);
  const newestSamples = frame.subarray(DECIMATED_FRAME_SIZE - DECIMATED_HOP_SIZE);
  const [firstSection, secondSection] = LOW_PASS_Q_FACTORS.map(createPoleSection);
  const highPassState = { offset: 0 };

  function pushHop(hop: Int16Array): void {
    frame.set(retainedSamples);
    decimateHop(hop, newestSamples, firstSection, secondSection);
    removeOffset(newestSamples, highPassState);
  }

  return { frame, pushHop };
}

/** The loop works on local copies: Hermes reads a local several times faster than a property. */
function decimateHop(
  hop: Int16Array,
  output: Float64Array,
  first: PoleSection,
  second: PoleSection,
): void {
  const { feedback1: firstFeedback1, feedback2: firstFeedback2 } = first;
  const { feedback1: secondFeedback1, feedback2: secondFeedback2 } = second;
  let { output1: first1, output2: first2 } = first;
  let { output1: second1, output2: second2 } = second;
  const outputCount = output.length;
  let inputIndex = 0;
  for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
    for (const endIndex = inputIndex + DECIMATION_FACTOR; inputIndex < endIndex; inputIndex++) {
      const first0 = hop[inputIndex] + firstFeedback1 * first1 + firstFeedback2 * first2;
      const second0 = first0 + secondFeedback1 * second1 + secondFeedback2 * second2;
      first2 = first1;
      first1 = first0;
      second2 = second1;
      second1 = second0;
    }
    output[outputIndex] = second1;
  }
  first.output1 = first1 + DENORMAL_GUARD;
  first.output2 = first2;
  second.output1 = second1;
  second.output2 = second2;
}

/** A one-pole high-pass filter, in place. */
function removeOffset(samples: Float64Array, state: { offset: number }): void {
  const smoothing = (2 * Math.PI * HIGH_PASS_HZ) / DECIMATED_RATE_HZ;
  const sampleCount = samples.length;
  let offset = state.offset;
  for (let index = 0; index < sampleCount; index++) {
    const sample = samples[index] - offset;
    samples[index] = sample;
    offset += smoothing * sample;
  }
  state.offset = offset;
}
