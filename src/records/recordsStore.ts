import { createStore, type StoreApi } from 'zustand/vanilla';
import { STANDARD_A4_HZ } from '../music/notes';
import { getUserId, type Change, type Database, type Tables } from './database';
import { SINGLETON_ID } from './documents';
import { isTombstone, type Collection, type Tombstone } from './rows';
import type { RecordsState, RowFields, Settings } from './types';

export const DEFAULT_SETTINGS: Settings = {
  a4Hz: STANDARD_A4_HZ,
  accidentals: 'sharp',
  haptics: true,
};

export function getSettings(tables: Tables): Settings {
  return tables.settings.get(SINGLETON_ID) ?? DEFAULT_SETTINGS;
}

interface ListEntry<T> {
  row: T;
  createdAtMs: number;
}

/** Newest first. The id breaks ties, so that every device shows one order. */
function compareEntries(a: ListEntry<RowFields>, b: ListEntry<RowFields>): number {
  return b.createdAtMs - a.createdAtMs || (a.row.id < b.row.id ? -1 : 1);
}

function mergeEntries<T extends ListEntry<RowFields>>(left: T[], right: T[]): T[] {
  const merged: T[] = [];
  let rightIndex = 0;
  for (const entry of left) {
    while (rightIndex < right.length && compareEntries(right[rightIndex], entry) < 0) {
      merged.push(right[rightIndex++]);
    }
    merged.push(entry);
  }
  return merged.concat(right.slice(rightIndex));
}

/**
 * Returns a function that lists the visible rows of `table`, given the ids that changed since its
 * last call. Only those rows are sorted. Signed out, the rows of every account are visible.
 */
function createListUpdater<T extends RowFields>(table: ReadonlyMap<string, T | Tombstone>) {
  let entries: ListEntry<T>[] = [];
  let rows: T[] = [];

  return (changedIds: Set<string>, userId: string | null): T[] => {
    if (changedIds.size === 0) {
      return rows;
    }
    const changedEntries: ListEntry<T>[] = [];
    changedIds.forEach(id => {
      const row = table.get(id);
      if (row && !isTombstone(row) && (userId === null || row.userId === userId)) {
        changedEntries.push({ row, createdAtMs: Date.parse(row.createdAt) });
      }
    });
    entries = mergeEntries(
      entries.filter(entry => !changedIds.has(entry.row.id)),
      changedEntries.sort(compareEntries),
    );
    if (entries.length !== rows.length || entries.some(({ row }, index) => row !== rows[index])) {
      rows = entries.map(entry => entry.row);
    }
    return rows;
  };
}

/** A store that follows `database`. */
export function createRecordsStore(database: Database): StoreApi<RecordsState> {
  const { tables } = database;
  const updateIntakes = createListUpdater(tables.intakes);
  const updateSongs = createListUpdater(tables.songs);
  let listedUserId: string | null | undefined;

  function createState(changes: Change[]): RecordsState {
    const userId = getUserId(tables);
    const hasUserChanged = userId !== listedUserId;
    listedUserId = userId;

    function getChangedIds(collection: Collection): Set<string> {
      const ids = new Set(hasUserChanged ? tables[collection].keys() : []);
      changes.filter(change => change.table === collection).forEach(change => ids.add(change.id));
      return ids;
    }

    return {
      intakes: updateIntakes(getChangedIds('intakes'), userId),
      songs: updateSongs(getChangedIds('songs'), userId),
      settings: getSettings(tables),
      damagedCount: database.countDamaged(),
    };
  }

  const store = createStore(() => createState([]));
  database.subscribe(changes => store.setState(createState(changes)));
  return store;
}
