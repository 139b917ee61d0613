import type { Tables } from '../records/database';
import type { DeleteRequest } from '../records/documents';
import type { Collection, Row } from '../records/rows';
import type { SyncState } from '../records/types';

export function getCursorId(userId: string, collection: Collection): string {
  return `${userId}/${collection}`;
}

export function findRows(table: ReadonlyMap<string, Row>, userId: string, state: SyncState): Row[] {
  const rows: Row[] = [];
  table.forEach(row => {
    if (row.userId === userId && row.syncState === state) {
      rows.push(row);
    }
  });
  return rows;
}

export function findDeleteRequests(tables: Tables, userId: string): DeleteRequest[] {
  return [...tables.deleteRequests.values()].filter(request => request.userId === userId);
}
