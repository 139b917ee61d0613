// What each account event changes in local storage.
import { getSession, type Tables, type Transaction } from '../records/database';
import { SINGLETON_ID, type Session } from '../records/documents';
import { COLLECTIONS, createOwnership, isTombstone } from '../records/rows';
import { findDeleteRequests, findRows, getCursorId } from './queries';

/** One transaction, so that no request can precede the assignment of the anonymous rows. */
export function storeSignIn(
  tables: Tables,
  transaction: Transaction,
  user: { id: string; email: string },
): void {
  transaction.put('session', SINGLETON_ID, {
    userId: user.id,
    email: user.email,
    lastSyncAt: null,
    isDeletionUnconfirmed: false,
  });
  transaction.remove('expiredSession', SINGLETON_ID);
  for (const collection of COLLECTIONS) {
    tables[collection].forEach(row => {
      if (row.userId === null) {
        transaction.put(collection, row.id, { ...row, ...createOwnership(user.id) });
      }
    });
  }
}

export function updateSession(tables: Tables, transaction: Transaction, changes: Partial<Session>) {
  const session = getSession(tables);
  if (session) {
    transaction.put('session', SINGLETON_ID, { ...session, ...changes });
  }
}

export function storeSignOut(transaction: Transaction): void {
  transaction.remove('session', SINGLETON_ID);
}

export function storeSessionExpiry(tables: Tables, transaction: Transaction): void {
  const session = getSession(tables);
  if (!session) {
    return;
  }
  if (session.isDeletionUnconfirmed) {
    storeAccountDeletion(tables, transaction, session.userId);
  } else {
    storeSignOut(transaction);
  }
  transaction.put('expiredSession', SINGLETON_ID, { email: session.email });
}

export function storeAccountDeletion(tables: Tables, transaction: Transaction, userId: string) {
  storeSignOut(transaction);
  for (const request of findDeleteRequests(tables, userId)) {
    transaction.remove('deleteRequests', request.id);
  }
  for (const collection of COLLECTIONS) {
    transaction.remove('cursors', getCursorId(userId, collection));
    tables[collection].forEach(row => {
      if (row.userId !== userId) {
        return;
      }
      if (isTombstone(row)) {
        transaction.remove(collection, row.id);
      } else {
        transaction.put(collection, row.id, { ...row, ...createOwnership(null) });
      }
    });
  }
}

export function requeueRejectedRows(tables: Tables, transaction: Transaction, userId: string) {
  for (const collection of COLLECTIONS) {
    for (const row of findRows(tables[collection], userId, 'rejected')) {
      transaction.put(collection, row.id, { ...row, syncState: 'pending' });
    }
  }
}
