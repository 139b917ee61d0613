import type { Database, Transaction } from '../records/database';
import {
  COLLECTIONS,
  compareTimestamps,
  formatTimestamp,
  type Collection,
  type Row,
} from '../records/rows';
import type { Clock } from '../services';
import type { ApiRow, SessionApi } from './apiClient';
import { ApiError } from './apiError';
import { convertFromApiRow, convertToApiRow } from './apiRows';
import { findDeleteRequests, findRows, getCursorId } from './queries';
import { updateSession } from './sessionChanges';

export interface SyncContext {
  database: Database;
  api: Pick<SessionApi, 'deleteRecords' | 'listRows' | 'putRow'>;
  clock: Clock;
  userId: string;
  /** Once it is aborted, this sync stores nothing more. */
  signal: Pick<AbortSignal, 'aborted'>;
}

/** The largest page that the server allows. */
export const PAGE_SIZE = 1000;

/** The same request would get these statuses again. */
const REJECTION_STATUSES = [400, 413, 422];

/**
 * Each stored batch of push results rebuilds the row lists. A fixed number of batches keeps the
 * total cost linear in the number of rows.
 */
const MAX_PUSH_BATCH_COUNT = 10;

/** The check is inside the transaction, because an abort can come while it waits for its turn. */
function storeUnlessAborted(
  { database, signal }: SyncContext,
  collectChanges: (transaction: Transaction) => void,
): Promise<void> {
  return database.transact(transaction => {
    if (signal.aborted) {
      throw new ApiError('aborted', 'The sync was aborted');
    }
    collectChanges(transaction);
  });
}

function mergeReceivedRow(
  { database, userId }: SyncContext,
  transaction: Transaction,
  collection: Collection,
  apiRow: ApiRow,
): void {
  const localRow = database.tables[collection].get(apiRow.id);
  if (localRow?.userId === userId) {
    const order = compareTimestamps(localRow.updatedAt, apiRow.updatedAt);
    const isAlreadyStored = order === 0 && localRow.syncState === 'synced';
    if (order > 0 || isAlreadyStored) {
      return;
    }
  }
  transaction.put(collection, apiRow.id, convertFromApiRow(apiRow, userId));
}

async function sendDeleteRequests(context: SyncContext): Promise<void> {
  const { database, api, clock, userId } = context;
  for (const { id, requestedAt } of findDeleteRequests(database.tables, userId)) {
    const elapsedMs = Math.max(0, Math.round(clock.now() - Date.parse(requestedAt)));
    await api.deleteRecords({ requestId: id, elapsedMs });
    await storeUnlessAborted(context, transaction => transaction.remove('deleteRequests', id));
  }
}

async function pullRows(context: SyncContext, collection: Collection): Promise<void> {
  const { database, api, userId } = context;
  const cursorId = getCursorId(userId, collection);
  let hasMore = true;
  while (hasMore) {
    const since = database.tables.cursors.get(cursorId)?.since;
    const page = await api.listRows(collection, since, PAGE_SIZE);
    if (!Array.isArray(page.rows)) {
      throw new ApiError('unexpected_response', `GET /${collection} returned no rows property`);
    }
    if (page.rows.length === 0) {
      return;
    }
    await storeUnlessAborted(context, transaction => {
      page.rows.forEach(apiRow => mergeReceivedRow(context, transaction, collection, apiRow));
      transaction.put('cursors', cursorId, { since: page.nextSince });
    });
    hasMore = page.hasMore;
  }
}

/** Resolves to the row that won, or to null when the server refuses `row`. */
async function uploadRow({ api }: SyncContext, collection: Collection, row: Row) {
  try {
    return await api.putRow(collection, convertToApiRow(row));
  } catch (error) {
    if (error instanceof ApiError && REJECTION_STATUSES.includes(error.status ?? 0)) {
      return null;
    }
    throw error;
  }
}

async function pushBatch(context: SyncContext, collection: Collection, ids: string[]) {
  const table = context.database.tables[collection];
  const results: { sentRow: Row; winner: ApiRow | null }[] = [];
  try {
    for (const id of ids) {
      // Read just before sending, since the row may have been edited or deleted meanwhile.
      const sentRow = table.get(id);
      if (sentRow) {
        results.push({ sentRow, winner: await uploadRow(context, collection, sentRow) });
      }
    }
  } finally {
    await storeUnlessAborted(context, transaction => {
      for (const { sentRow, winner } of results) {
        if (winner) {
          mergeReceivedRow(context, transaction, collection, winner);
        } else if (table.get(sentRow.id) === sentRow) {
          transaction.put(collection, sentRow.id, { ...sentRow, syncState: 'rejected' });
        }
      }
    });
  }
}

async function pushRows(context: SyncContext, collection: Collection): Promise<void> {
  const { database, userId } = context;
  const ids = findRows(database.tables[collection], userId, 'pending').map(row => row.id);
  const batchSize = Math.ceil(ids.length / MAX_PUSH_BATCH_COUNT);
  for (let start = 0; start < ids.length; start += batchSize) {
    await pushBatch(context, collection, ids.slice(start, start + batchSize));
  }
}

/** One sync: queued Delete all requests, then pull, then push. It stops at the first failure. */
export async function runSync(context: SyncContext): Promise<void> {
  await sendDeleteRequests(context);
  for (const collection of COLLECTIONS) {
    await pullRows(context, collection);
  }
  for (const collection of COLLECTIONS) {
    await pushRows(context, collection);
  }
  await storeUnlessAborted(context, transaction =>
    updateSession(context.database.tables, transaction, {
      lastSyncAt: formatTimestamp(context.clock.now()),
      isDeletionUnconfirmed: false,
    }),
  );
}
