import { EXPORT_DIRECTORY, TAKE_DIRECTORY, type Services } from '../services';
import { getUserId, type Database } from './database';
import {
  COLLECTIONS,
  createTombstone,
  FINAL_TIMESTAMP,
  formatTimestamp,
  isTombstone,
} from './rows';

/** Deletes every record and cached file. Settings, the session and queued requests stay. */
export async function deleteAll(
  database: Database,
  { files, clock, createId }: Pick<Services, 'files' | 'clock' | 'createId'>,
): Promise<void> {
  const requestedAt = formatTimestamp(clock.now());
  const { tables } = database;

  // The files go first: if that fails, the records are intact, as the rejection implies.
  await Promise.all([files.remove(TAKE_DIRECTORY), files.remove(EXPORT_DIRECTORY)]);

  await database.transact(transaction => {
    const userId = getUserId(tables);
    if (userId !== null) {
      const id = createId();
      transaction.put('deleteRequests', id, { id, userId, requestedAt });
    }
    for (const collection of COLLECTIONS) {
      tables[collection].forEach(row => {
        const isOwnRow = userId !== null && row.userId === userId;
        if (isOwnRow && row.updatedAt !== FINAL_TIMESTAMP) {
          transaction.put(collection, row.id, createTombstone(row, FINAL_TIMESTAMP));
        } else if (!isTombstone(row)) {
          transaction.remove(collection, row.id);
        }
      });
    }
    for (const table of ['drafts', 'cursors', 'expiredSession'] as const) {
      tables[table].forEach((_document, id) => transaction.remove(table, id));
    }
    transaction.removeDamaged();
  });
}
