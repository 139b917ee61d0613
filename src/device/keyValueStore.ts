import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';
import type { KeyValueStore } from '../services';

const DATABASE_NAME = 'ambitus';

/** Reads and removals bind one SQL variable per key, and SQLite before 3.32 allows 999. */
const MAX_BATCH_KEY_COUNT = 999;

function splitIntoBatches(keys: string[]): string[][] {
  const batches: string[][] = [];
  for (let start = 0; start < keys.length; start += MAX_BATCH_KEY_COUNT) {
    batches.push(keys.slice(start, start + MAX_BATCH_KEY_COUNT));
  }
  return batches;
}

export function createKeyValueStore(): KeyValueStore {
  const storage = createAsyncStorage(DATABASE_NAME);
  // On Android, AsyncStorage runs concurrent calls in no defined order.
  const mutex = new Mutex();

  return {
    readAll: () =>
      mutex.runExclusive(async () => {
        const entries = new Map<string, string>();
        for (const batch of splitIntoBatches(await storage.getAllKeys())) {
          for (const [key, value] of Object.entries(await storage.getMany(batch))) {
            if (value !== null) {
              entries.set(key, value);
            }
          }
        }
        return entries;
      }),

    writeMany: entries => mutex.runExclusive(() => storage.setMany(entries)),

    removeMany: keys =>
      mutex.runExclusive(async () => {
        for (const batch of splitIntoBatches(keys)) {
          await storage.removeMany(batch);
        }
      }),
  };
}
