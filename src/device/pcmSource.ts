import { Mutex } from 'async-mutex';
import AudioRecord from 'react-native-audio-record';
import { SAMPLE_RATE_HZ } from '../analysis/steps';
import type { PcmSource } from '../services';
import { decodeBase64 } from './base64';

const PCM_FORMAT = { sampleRate: SAMPLE_RATE_HZ, channels: 1, bitsPerSample: 16 };

/** Depends on patches/react-native-audio-record+0.2.2.patch. */
export function createPcmSource(): PcmSource {
  const mutex = new Mutex();
  let listener: ((samples: Int16Array) => void) | null = null;

  AudioRecord.on('data', chunk => {
    // The chunk is in the device's byte order, as Int16Array is.
    listener?.(new Int16Array(decodeBase64(chunk).buffer));
  });

  return {
    start: onSamples =>
      mutex.runExclusive(async () => {
        AudioRecord.init(PCM_FORMAT);
        await AudioRecord.start();
        listener = onSamples;
      }),

    stop: () =>
      mutex.runExclusive(() => {
        // Chunks that are already queued for the JavaScript thread are dropped.
        listener = null;
        return AudioRecord.stop();
      }),
  };
}
