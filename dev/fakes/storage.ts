import type { KeyValueStore, TokenStore } from '../../src/services';
import { createFaults, type FaultControls } from './faults';

export interface FakeKeyValueStore extends KeyValueStore, FaultControls<keyof KeyValueStore> {
  /** The stored text. A test may change it, for example to damage a record. */
  entries: Map<string, string>;
}

/** `onChange` runs after each successful write or removal. */
export function createFakeKeyValueStore(
  entries = new Map<string, string>(),
  onChange?: () => void,
): FakeKeyValueStore {
  const { controls, applyFault } = createFaults<keyof KeyValueStore>('keyValueStore');
  return {
    ...controls,
    entries,
    async readAll() {
      await applyFault('readAll');
      return new Map(entries);
    },
    async writeMany(newEntries) {
      await applyFault('writeMany');
      Object.entries(newEntries).forEach(([key, value]) => entries.set(key, value));
      onChange?.();
    },
    async removeMany(keys) {
      await applyFault('removeMany');
      keys.forEach(key => entries.delete(key));
      onChange?.();
    },
  };
}

export interface FakeTokenStore extends TokenStore, FaultControls<keyof TokenStore> {
  token: string | null;
}

/** `onChange` runs after each successful write or removal. */
export function createFakeTokenStore(
  initialToken: string | null = null,
  onChange?: () => void,
): FakeTokenStore {
  const { controls, applyFault } = createFaults<keyof TokenStore>('tokenStore');
  const store: FakeTokenStore = {
    ...controls,
    token: initialToken,
    async read() {
      await applyFault('read');
      return store.token;
    },
    async write(token) {
      await applyFault('write');
      store.token = token;
      onChange?.();
    },
    async remove() {
      await applyFault('remove');
      store.token = null;
      onChange?.();
    },
  };
  return store;
}
