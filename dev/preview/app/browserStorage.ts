import { createFakeKeyValueStore, createFakeTokenStore } from '../../fakes/storage';
import { seedRecords, type RecordsSeed } from '../../sampleData/seedRecords';

const STORAGE_KEY = 'ambitus.storage';

interface StoredState {
  entries: [string, string][];
  token: string | null;
}

/** The fake key-value and token stores, mirrored to localStorage so that they survive a reload. */
export function openBrowserStorage() {
  const storedText = localStorage.getItem(STORAGE_KEY);
  const stored: StoredState = storedText ? JSON.parse(storedText) : { entries: [], token: null };
  const keyValueStore = createFakeKeyValueStore(new Map(stored.entries), persistState);
  const tokenStore = createFakeTokenStore(stored.token, persistState);

  function persistState() {
    const state: StoredState = { entries: [...keyValueStore.entries], token: tokenStore.token };
    localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  }

  return {
    keyValueStore,
    tokenStore,
    isFirstLaunch: storedText === null,
    async addRecords(seed: RecordsSeed) {
      await seedRecords(keyValueStore.entries, seed, tokenStore.token);
      persistState();
    },
    clear: () => localStorage.removeItem(STORAGE_KEY),
  };
}
