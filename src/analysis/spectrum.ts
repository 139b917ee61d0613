import FFT from 'fft.js';
import { FRAME_SIZE, type Frame } from './frames';
import { SAMPLE_RATE_HZ } from './steps';

export const BIN_COUNT = FRAME_SIZE / 2;
export const BIN_WIDTH_HZ = SAMPLE_RATE_HZ / FRAME_SIZE;

/** A spectrum costs as much as the pitch of several frames, so one frame in 16 (186 ms) gets one. */
export const SPECTRUM_INTERVAL_FRAMES = 16;

function createWorkspace() {
  const fft = new FFT(FRAME_SIZE);
  const hannWindow = Array.from(
    { length: FRAME_SIZE },
    (_, index) => 0.5 - 0.5 * Math.cos((2 * Math.PI * index) / FRAME_SIZE),
  );
  const input = new Array<number>(FRAME_SIZE).fill(0);
  const output: number[] = fft.createComplexArray();
  return { fft, hannWindow, input, output };
}

/** Built on first use and shared, since building the tables takes longer than a chunk may. */
let sharedWorkspace: ReturnType<typeof createWorkspace> | undefined;

/** Returns a function that writes a frame's power spectrum, BIN_COUNT values, to `powers`. */
export function createSpectrumAnalyzer(): (frame: Frame, powers: Float32Array) => void {
  const workspace = (sharedWorkspace ??= createWorkspace());

  return function computePowerSpectrum({ ring, startIndex }, powers) {
    const { fft, hannWindow, input, output } = workspace;
    const size = ring.length;
    for (let index = 0; index < size; index++) {
      input[index] = ring[(startIndex + index) % size] * hannWindow[index];
    }
    fft.realTransform(output, input);
    const binCount = powers.length;
    for (let bin = 0; bin < binCount; bin++) {
      const real = output[2 * bin];
      const imaginary = output[2 * bin + 1];
      powers[bin] = real * real + imaginary * imaginary;
    }
  };
}
