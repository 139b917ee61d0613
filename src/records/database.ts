import { Mutex } from 'async-mutex';
import type { KeyValueStore, Unsubscribe } from '../services';
import {
  decodeDocument,
  encodeDocument,
  SINGLETON_ID,
  TABLE_NAMES,
  type Documents,
  type Session,
  type TableName,
} from './documents';

export type Tables = { readonly [Name in TableName]: ReadonlyMap<string, Documents[Name]> };

/** One changed document. `document` is null when it is removed. */
export interface Change {
  table: TableName;
  id: string;
  document: object | null;
}

/** Collects changes. They reach `Database.tables` only after they are stored. */
export interface Transaction {
  put<Name extends TableName>(table: Name, id: string, document: Documents[Name]): void;
  remove(table: TableName, id: string): void;
  removeDamaged(): void;
}

/** Every stored document, held in memory and written through to the KeyValueStore. */
export interface Database {
  tables: Tables;
  countDamaged(): number;
  /**
   * Calls `collectChanges` once all earlier transactions have ended, and stores its changes: all of
   * them, or none and the promise rejects.
   */
  transact(collectChanges: (transaction: Transaction) => void): Promise<void>;
  /** `listener` runs after each stored transaction and before the next one starts. */
  subscribe(listener: (changes: Change[]) => void): Unsubscribe;
}

/**
 * KeyValueStore cannot write and remove in one transaction. A removed key is therefore set to this
 * value together with the writes, and deleted afterwards.
 */
const REMOVED_VALUE = '{"removed":true}';

/** Prefix of a damaged value that was moved because its key was needed. */
const QUARANTINE_PREFIX = 'damaged/';

export function getSession(tables: Tables): Session | null {
  return tables.session.get(SINGLETON_ID) ?? null;
}

export function getUserId(tables: Tables): string | null {
  return getSession(tables)?.userId ?? null;
}

function parseEntries(entries: Map<string, string>) {
  const tables = Object.fromEntries(TABLE_NAMES.map(name => [name, new Map()])) as Record<
    TableName,
    Map<string, object>
  >;
  const damagedValues = new Map<string, string>();
  const removedKeys: string[] = [];

  entries.forEach((value, key) => {
    const table = TABLE_NAMES.find(name => key.startsWith(`${name}/`));
    if (value === REMOVED_VALUE) {
      removedKeys.push(key);
    } else if (table) {
      const id = key.slice(table.length + 1);
      const document = decodeDocument(table, id, value);
      if (document) {
        tables[table].set(id, document);
      } else {
        damagedValues.set(key, value);
      }
    } else if (key.startsWith(QUARANTINE_PREFIX)) {
      damagedValues.set(key, value);
    }
  });
  return { tables, damagedValues, removedKeys };
}

function quarantineValue(
  key: string,
  damagedValues: Map<string, string>,
  entries: Record<string, string>,
): void {
  const value = damagedValues.get(key);
  if (value === undefined) {
    return;
  }
  let quarantineKey = QUARANTINE_PREFIX + key;
  while (damagedValues.has(quarantineKey)) {
    quarantineKey = QUARANTINE_PREFIX + quarantineKey;
  }
  entries[quarantineKey] = value;
  damagedValues.set(quarantineKey, value);
  damagedValues.delete(key);
}

/** Rejects when `keyValueStore` cannot be read. */
export async function openDatabase(keyValueStore: KeyValueStore): Promise<Database> {
  const loaded = parseEntries(await keyValueStore.readAll());
  const { tables } = loaded;
  let { damagedValues } = loaded;
  const mutex = new Mutex();
  const listeners = new Set<(changes: Change[]) => void>();

  async function deleteRemovedKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) {
      // After a failure the keys still hold REMOVED_VALUE, and the next launch deletes them.
      await keyValueStore.removeMany(keys).catch(() => {});
    }
  }

  async function commit(changes: Change[], shouldRemoveDamaged: boolean): Promise<void> {
    const entries: Record<string, string> = {};
    const nextDamagedValues = new Map(damagedValues);
    if (shouldRemoveDamaged) {
      damagedValues.forEach((_value, key) => (entries[key] = REMOVED_VALUE));
      nextDamagedValues.clear();
    }
    for (const { table, id, document } of changes) {
      const key = `${table}/${id}`;
      quarantineValue(key, nextDamagedValues, entries);
      entries[key] = document ? encodeDocument(table, id, document) : REMOVED_VALUE;
    }
    const keys = Object.keys(entries);
    if (keys.length === 0) {
      return;
    }

    await keyValueStore.writeMany(entries);

    damagedValues = nextDamagedValues;
    for (const { table, id, document } of changes) {
      if (document) {
        tables[table].set(id, document);
      } else {
        tables[table].delete(id);
      }
    }
    listeners.forEach(listener => listener(changes));
    await deleteRemovedKeys(keys.filter(key => entries[key] === REMOVED_VALUE));
  }

  await deleteRemovedKeys(loaded.removedKeys);

  return {
    // Each document passed its table's validator, in decodeDocument or encodeDocument.
    tables: tables as unknown as Tables,
    countDamaged: () => damagedValues.size,
    transact: collectChanges =>
      mutex.runExclusive(() => {
        const changes: Change[] = [];
        let shouldRemoveDamaged = false;
        collectChanges({
          put: (table, id, document) => changes.push({ table, id, document }),
          remove(table, id) {
            if (tables[table].has(id)) {
              changes.push({ table, id, document: null });
            }
          },
          removeDamaged: () => (shouldRemoveDamaged = true),
        });
        return commit(changes, shouldRemoveDamaged);
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
