import type { Collection } from '../../src/records/rows';
import type { ApiRow } from '../../src/sync/apiClient';
import { HttpError } from './http';
import { FINAL_UPDATED_AT } from './requestSchemas';

interface StoredRow {
  row: ApiRow;
  firstStoredAtMs: number;
  changedAtMs: number;
}

const FIRST_CURSOR = '1970-01-01T00:00:00Z';

/** Drops trailing zeros from the fraction of a second, as the real server does. */
function shortenTimestamp(timestamp: string): string {
  return new Date(timestamp).toISOString().replace(/\.?0*Z$/, 'Z');
}

export function isLiveRow(row: ApiRow): boolean {
  return !('syncState' in row);
}

export type AccountRows = ReturnType<typeof createAccountRows>;

/** One account's intakes and songs, with the API's conflict, cursor and deletion rules. */
export function createAccountRows(getNowMs: () => number, maxLiveRowCount: number) {
  // Each map is in order of change time.
  const tables: Record<Collection, Map<string, StoredRow>> = {
    intakes: new Map(),
    songs: new Map(),
  };
  const appliedRequestIds = new Set<string>();
  let lastChangedAtMs = 0;
  let liveRowCount = 0;

  function storeRow(table: Map<string, StoredRow>, row: ApiRow): ApiRow {
    const previous = table.get(row.id);
    const addedCount = Number(isLiveRow(row)) - Number(!!previous && isLiveRow(previous.row));
    if (liveRowCount + addedCount > maxLiveRowCount) {
      throw new HttpError(422, 'row_limit_exceeded', `The limit is ${maxLiveRowCount} live rows`);
    }
    liveRowCount += addedCount;
    lastChangedAtMs = Math.max(getNowMs(), lastChangedAtMs + 1);
    const stored = {
      row: {
        ...row,
        createdAt: shortenTimestamp(row.createdAt),
        updatedAt: shortenTimestamp(row.updatedAt),
      },
      firstStoredAtMs: previous?.firstStoredAtMs ?? getNowMs(),
      changedAtMs: lastChangedAtMs,
    };
    table.delete(row.id);
    table.set(row.id, stored);
    return stored.row;
  }

  return {
    listAll: (collection: Collection) => [...tables[collection].values()].map(({ row }) => row),

    listPage(collection: Collection, since = FIRST_CURSOR, limit = 500) {
      const sinceMs = Date.parse(since);
      const changed = [...tables[collection].values()].filter(row => row.changedAtMs > sinceMs);
      const page = changed.slice(0, limit);
      const last = page.at(-1);
      return {
        rows: page.map(({ row }) => row),
        nextSince: last ? new Date(last.changedAtMs).toISOString() : since,
        hasMore: changed.length > limit,
      };
    },

    put(collection: Collection, row: ApiRow): { winner: ApiRow; hasChanged: boolean } {
      const storedRow = tables[collection].get(row.id)?.row;
      if (storedRow && Date.parse(storedRow.updatedAt) >= Date.parse(row.updatedAt)) {
        return { winner: storedRow, hasChanged: false };
      }
      return { winner: storeRow(tables[collection], row), hasChanged: true };
    },

    /** Returns whether the request was applied; a repeat is not. */
    deleteAll(requestId: string, elapsedMs: number): boolean {
      if (appliedRequestIds.has(requestId)) {
        return false;
      }
      appliedRequestIds.add(requestId);
      const cutoffMs = getNowMs() - elapsedMs;
      for (const table of Object.values(tables)) {
        for (const { row, firstStoredAtMs } of [...table.values()]) {
          if (firstStoredAtMs <= cutoffMs && row.updatedAt !== FINAL_UPDATED_AT) {
            const { id, createdAt } = row;
            storeRow(table, { id, createdAt, updatedAt: FINAL_UPDATED_AT, syncState: 'deleted' });
          }
        }
      }
      return true;
    },
  };
}
