import { SAMPLE_RATE_HZ } from '../../../src/analysis/steps';
import { FakePcmSource } from '../../fakes/FakePcmSource';
import { createTakePlayer, type TakeAudio } from '../../fakes/takePlayer';
import type { AudioSource } from '../options';
import { startBrowserMicrophone } from './browserMicrophone';

const TICK_INTERVAL_MS = 40;
const EMPTY_CHUNK_INTERVAL_MS = 400;
/** Uniform noise of this peak has a level of -40 dBFS. */
const NOISE_PEAK = 568;

function addNoise(samples: Int16Array): Int16Array {
  return samples.map(sample =>
    Math.max(-32768, Math.min(32767, sample + NOISE_PEAK * (2 * Math.random() - 1))),
  );
}

/** Waits until React has committed the updates that are scheduled now. */
async function waitForRender(): Promise<void> {
  await new Promise(requestAnimationFrame);
  await new Promise(resolve => setTimeout(resolve));
}

/** Feeds the app from the real microphone, or from generated or recorded audio in real time. */
export class PreviewPcmSource extends FakePcmSource {
  /** Read when capture starts. */
  audioSource: AudioSource = 'singer';
  audio: TakeAudio = {};
  isNoisy = false;
  readonly player = createTakePlayer(this, {
    hasTestId: testId => document.querySelector(`[data-testid="${testId}"]`) !== null,
    runTurn: work => work().then(waitForRender),
  });
  private stopFeed: (() => void) | null = null;

  override async start(onSamples: (samples: Int16Array) => void): Promise<void> {
    this.interrupt();
    const onChunk = (samples: Int16Array) => onSamples(this.isNoisy ? addNoise(samples) : samples);
    await super.start(onChunk);
    const { startCount } = this;
    const stopFeed = await this.startFeed(onChunk);
    if (this.isCapturing && this.startCount === startCount) {
      this.stopFeed = stopFeed;
    } else {
      stopFeed();
    }
  }

  override stop(): Promise<void> {
    this.interrupt();
    return super.stop();
  }

  /** Ends the flow of samples without telling the app, as a phone call does. */
  interrupt(): void {
    this.stopFeed?.();
    this.stopFeed = null;
  }

  private async startFeed(onChunk: (samples: Int16Array) => void): Promise<() => void> {
    if (this.audioSource === 'microphone') {
      return startBrowserMicrophone(onChunk);
    }
    // Empty chunks hold a test's take at one instant without causing the app's no-audio timeout.
    const timer =
      this.audioSource === 'test'
        ? setInterval(() => onChunk(new Int16Array()), EMPTY_CHUNK_INTERVAL_MS)
        : setInterval(this.createRealTimeTick(), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  private createRealTimeTick(): () => void {
    const startTimeMs = performance.now();
    let playedCount = 0;
    return async () => {
      const dueCount = Math.floor(((performance.now() - startTimeMs) / 1000) * SAMPLE_RATE_HZ);
      const sampleCount = await this.player.playSamples(this.audio, dueCount - playedCount);
      playedCount += sampleCount;
    };
  }
}
