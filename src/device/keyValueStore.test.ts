import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createKeyValueStore } from './keyValueStore';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));

/** AsyncStorage as on Android: a statement binds at most 999 keys, and writes can be overtaken. */
function createFakeStorage() {
  const values = new Map<string, string>();
  const checkKeyCount = (keys: string[]) => {
    if (keys.length > 999) {
      throw new Error(`too many SQL variables: ${keys.length}`);
    }
  };
  return {
    getAllKeys: async () => [...values.keys()],
    async getMany(keys: string[]) {
      checkKeyCount(keys);
      return Object.fromEntries(keys.map(key => [key, values.get(key) ?? null]));
    },
    setMany: jest.fn(async (entries: Record<string, string>) => {
      await new Promise(resolve => setImmediate(resolve));
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    }),
    async removeMany(keys: string[]) {
      checkKeyCount(keys);
      keys.forEach(key => values.delete(key));
    },
    getItem: jest.fn(),
    setItem: jest.fn(),
    removeItem: jest.fn(),
    clear: jest.fn(),
  };
}

function setUpStore() {
  const storage = createFakeStorage();
  jest.mocked(createAsyncStorage).mockReturnValue(storage);
  return { storage, store: createKeyValueStore() };
}

const MANY_ENTRIES = Object.fromEntries(
  Array.from({ length: 2500 }, (_, index) => [`key${index}`, `value${index}`]),
);

it('reads more keys than one statement binds', async () => {
  const { store } = setUpStore();
  await store.writeMany(MANY_ENTRIES);

  expect(Object.fromEntries(await store.readAll())).toEqual(MANY_ENTRIES);
});

it('removes more keys than one statement binds', async () => {
  const { store } = setUpStore();
  await store.writeMany({ ...MANY_ENTRIES, settings: '{}' });

  await store.removeMany(Object.keys(MANY_ENTRIES));

  expect(await store.readAll()).toEqual(new Map([['settings', '{}']]));
});

it('writes all entries in one transaction', async () => {
  const { storage, store } = setUpStore();

  await store.writeMany(MANY_ENTRIES);

  expect(storage.setMany).toHaveBeenCalledTimes(1);
});

it('applies calls in the order in which they were made', async () => {
  const { store } = setUpStore();

  await Promise.all([store.writeMany({ a: '1' }), store.removeMany(['a'])]);

  expect(await store.readAll()).toEqual(new Map());
});

it('rejects a failed write', async () => {
  const { storage, store } = setUpStore();
  storage.setMany.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(store.writeMany({ a: '1' })).rejects.toThrow('SQLITE_FULL');
});

it('runs the call that follows a failed write', async () => {
  const { storage, store } = setUpStore();
  storage.setMany.mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await Promise.allSettled([store.writeMany({ a: '1' }), store.writeMany({ b: '2' })]);

  expect(await store.readAll()).toEqual(new Map([['b', '2']]));
});
