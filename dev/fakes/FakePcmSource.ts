import { SAMPLE_RATE_HZ } from '../../src/analysis/steps';
import type { PcmSource } from '../../src/services';

/** Not a divisor of any step length, so chunks straddle step boundaries as they do on a phone. */
const CHUNK_SAMPLE_COUNT = 2048;
const TONE_AMPLITUDE = 8000;

export function createSilence(durationS: number): Int16Array {
  return new Int16Array(Math.round(durationS * SAMPLE_RATE_HZ));
}

export function createSineTone(frequencyHz: number, durationS: number): Int16Array {
  const radiansPerSample = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  return createSilence(durationS).map((_, index) =>
    Math.round(TONE_AMPLITUDE * Math.sin(radiansPerSample * index)),
  );
}

/** A microphone that delivers only the samples that its owner plays. */
export class FakePcmSource implements PcmSource {
  startCount = 0;
  /** While true, `start` rejects. */
  isBroken = false;
  private onSamples: ((samples: Int16Array) => void) | null = null;

  get isCapturing(): boolean {
    return this.onSamples !== null;
  }

  async start(onSamples: (samples: Int16Array) => void): Promise<void> {
    if (this.isBroken) {
      throw new Error('pcmSource.start failed on demand');
    }
    this.startCount += 1;
    this.onSamples = onSamples;
  }

  async stop(): Promise<void> {
    this.onSamples = null;
  }

  /**
   * Delivers `samples` in chunks, without timers, until they end or capture stops.
   * Resolves to the number of samples delivered.
   */
  async play(samples: Int16Array, chunkSampleCount = CHUNK_SAMPLE_COUNT): Promise<number> {
    const { onSamples } = this;
    if (!onSamples) {
      throw new Error('FakePcmSource.play was called while capture is not running');
    }
    let position = 0;
    while (position < samples.length && this.onSamples === onSamples) {
      const chunk = samples.slice(position, position + chunkSampleCount);
      position += chunk.length;
      onSamples(chunk);
      await Promise.resolve();
    }
    return position;
  }

  playTone(frequencyHz: number, durationS: number): Promise<number> {
    return this.play(createSineTone(frequencyHz, durationS));
  }

  playSilence(durationS: number): Promise<number> {
    return this.play(createSilence(durationS));
  }
}
