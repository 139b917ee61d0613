import { Mutex } from 'async-mutex';
import type { Services } from '../services';

const FIRST_CHUNK_TIMEOUT_MS = 3000;
/** A call stops the chunks without any other signal. */
const NEXT_CHUNK_TIMEOUT_MS = 1500;

export type CaptureFailure = 'microphoneUnavailable' | 'audioStopped' | 'movedToBackground';

interface CaptureListener {
  onSamples(samples: Int16Array): void;
  /** Capture has already stopped when this is called. */
  onFailure(failure: CaptureFailure): void;
}

export interface MicrophoneCapture {
  /** Stops any running capture first. */
  start(listener: CaptureListener): void;
  /** The listener receives nothing after this call. */
  stop(): void;
}

/** Runs the microphone with the screen kept awake, and reports each kind of interruption. */
export function createMicrophoneCapture({
  pcmSource,
  keepAwake,
  lifecycle,
}: Pick<Services, 'pcmSource' | 'keepAwake' | 'lifecycle'>): MicrophoneCapture {
  // The native recorder must not be started and stopped concurrently.
  const sourceQueue = new Mutex();
  let stopCurrent: (() => void) | null = null;

  function stop() {
    stopCurrent?.();
    stopCurrent = null;
  }

  function start({ onSamples, onFailure }: CaptureListener) {
    stop();
    let isActive = true;
    let timer = setTimeout(() => fail('microphoneUnavailable'), FIRST_CHUNK_TIMEOUT_MS);

    function fail(failure: CaptureFailure) {
      if (isActive) {
        stop();
        onFailure(failure);
      }
    }

    function receiveSamples(samples: Int16Array) {
      if (isActive) {
        clearTimeout(timer);
        timer = setTimeout(() => fail('audioStopped'), NEXT_CHUNK_TIMEOUT_MS);
        onSamples(samples);
      }
    }

    // `inactive` is not an interruption: iOS reports it for the control centre and for banners.
    const unsubscribe = lifecycle.subscribe(state => {
      if (state === 'background') {
        fail('movedToBackground');
      }
    });

    stopCurrent = () => {
      isActive = false;
      clearTimeout(timer);
      unsubscribe();
      keepAwake.setEnabled(false);
      sourceQueue.runExclusive(() => pcmSource.stop());
    };

    keepAwake.setEnabled(true);
    sourceQueue
      .runExclusive(() => pcmSource.start(receiveSamples))
      .catch(() => fail('microphoneUnavailable'));
  }

  return { start, stop };
}
