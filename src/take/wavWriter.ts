import { Mutex } from 'async-mutex';
import { SAMPLE_RATE_HZ } from '../analysis/steps';
import type { FileStore } from '../services';
import { createWavHeader } from './wavFormat';

/** One second of audio per file write. */
const BUFFER_SAMPLE_COUNT = SAMPLE_RATE_HZ;

/** Streams samples into one WAV file. Its file operations run in the order of the calls. */
export interface WavWriter {
  /** Replaces the file with an empty one. */
  create(): Promise<void>;
  /** Rejects when a write that these samples triggered fails. */
  append(samples: Int16Array): Promise<void>;
  /** Writes the buffered samples and the final header. More samples may be appended afterwards. */
  flush(): Promise<void>;
  remove(): Promise<void>;
  /** The number of samples appended since `create`. */
  getSampleCount(): number;
  /** True once a write has failed, after which the length of the file is unknown. */
  hasFailed(): boolean;
}

export function createWavWriter(files: FileStore, path: string): WavWriter {
  const queue = new Mutex();
  const buffer = new Int16Array(BUFFER_SAMPLE_COUNT);
  let bufferedCount = 0;
  let sampleCount = 0;
  let hasFailed = false;

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    return queue.runExclusive(async () => {
      if (hasFailed) {
        throw new Error(`Cannot write to ${path}: an earlier write failed.`);
      }
      try {
        await write();
      } catch (error) {
        hasFailed = true;
        throw error;
      }
    });
  }

  function writeBuffer(): Promise<void> {
    // Every supported phone is little-endian, as WAV samples are.
    const bytes = new Uint8Array(buffer.slice(0, bufferedCount).buffer);
    bufferedCount = 0;
    return enqueueWrite(() => files.append(path, bytes));
  }

  return {
    create() {
      bufferedCount = 0;
      sampleCount = 0;
      return queue.runExclusive(() => {
        hasFailed = false;
        return files.write(path, createWavHeader(0));
      });
    },

    async append(samples) {
      sampleCount += samples.length;
      const writes = [];
      for (let offset = 0; offset < samples.length;) {
        const part = samples.subarray(offset, offset + buffer.length - bufferedCount);
        buffer.set(part, bufferedCount);
        bufferedCount += part.length;
        offset += part.length;
        if (bufferedCount === buffer.length) {
          writes.push(writeBuffer());
        }
      }
      await Promise.all(writes);
    },

    async flush() {
      const header = createWavHeader(sampleCount);
      await Promise.all([
        bufferedCount > 0 && writeBuffer(),
        enqueueWrite(() => files.overwrite(path, header, 0)),
      ]);
    },

    remove: () => queue.runExclusive(() => files.remove(path)),
    getSampleCount: () => sampleCount,
    hasFailed: () => hasFailed,
  };
}
