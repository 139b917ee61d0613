import { createStore, type StoreApi } from 'zustand/vanilla';
import { getSession, type Database, type Tables } from '../records/database';
import { SINGLETON_ID } from '../records/documents';
import type { SyncState } from '../records/types';
import { findDeleteRequests, findRows } from './queries';
import type { AccountState } from './types';

function readAccountState(tables: Tables): Omit<AccountState, 'status'> {
  const session = getSession(tables);
  if (!session) {
    const expiredEmail = tables.expiredSession.get(SINGLETON_ID)?.email ?? null;
    return { email: null, expiredEmail, lastSyncAt: null, pendingCount: 0, rejectedCount: 0 };
  }
  const { userId, email, lastSyncAt } = session;
  const countRows = (state: SyncState) =>
    findRows(tables.intakes, userId, state).length + findRows(tables.songs, userId, state).length;
  return {
    email,
    expiredEmail: null,
    lastSyncAt,
    pendingCount: countRows('pending') + findDeleteRequests(tables, userId).length,
    rejectedCount: countRows('rejected'),
  };
}

/** A store that follows `database`. Its owner sets `status`. */
export function createAccountStore(database: Database): StoreApi<AccountState> {
  const { tables } = database;
  const store = createStore<AccountState>(() => ({ ...readAccountState(tables), status: 'idle' }));
  database.subscribe(() => store.setState(readAccountState(tables)));
  return store;
}
