import { Mutex } from 'async-mutex';
import { getSession, getUserId, type Database } from '../records/database';
import { SINGLETON_ID } from '../records/documents';
import type { Services } from '../services';
import { fetchArchive, shareArchive } from './accountArchive';
import { createAccountStore } from './accountStore';
import { createSessionApi, createSignInApi, requireToken } from './apiClient';
import { ApiError, hasErrorCode } from './apiError';
import {
  requeueRejectedRows,
  storeAccountDeletion,
  storeSessionExpiry,
  storeSignIn,
  storeSignOut,
  updateSession,
} from './sessionChanges';
import { normalizeCode, normalizeEmail } from './signInRules';
import { startSyncEngine, type SyncEngine } from './syncEngine';
import type { Account } from './types';

/** Runs a sync engine for as long as `database` holds a session. */
export function openAccount(database: Database, services: Services) {
  const { tables, transact } = database;
  const { apiTransport, tokenStore } = services;
  const signInApi = createSignInApi(apiTransport);
  const store = createAccountStore(database);
  /** Keeps the keychain and the stored session in step. */
  const sessionMutex = new Mutex();
  let engine: SyncEngine | null = null;
  let isClosed = false;

  function stopEngine(): void {
    engine?.stop();
    engine = null;
  }

  function restartEngine(): void {
    stopEngine();
    const userId = getUserId(tables);
    store.setState({ status: userId === null ? 'idle' : 'syncing' });
    if (userId !== null && !isClosed) {
      engine = startSyncEngine({
        database,
        services,
        userId,
        onStatus: status => store.setState({ status }),
        onUnauthorized: () => sessionMutex.runExclusive(() => expireSession(userId)),
      });
    }
  }

  /** A token without a session is never used, so a failure here can wait for the next launch. */
  function removeToken(): Promise<void> {
    return tokenStore.remove().catch(() => {});
  }

  async function expireSession(userId: string): Promise<void> {
    if (getUserId(tables) === userId) {
      await transact(transaction => storeSessionExpiry(tables, transaction));
      await removeToken();
    }
  }

  async function signIn(email: string, code: string): Promise<void> {
    if (getSession(tables)) {
      throw new Error('Cannot sign in: a session already exists');
    }
    const { token, user } = await signInApi.verifyCode({ email, code });
    await tokenStore.write(token);
    try {
      await transact(transaction => storeSignIn(tables, transaction, user));
    } catch (error) {
      await removeToken();
      throw error;
    }
  }

  /** Resolves to the token that is left to revoke. */
  async function endSession(): Promise<string | null> {
    const token = await tokenStore.read().catch(() => null);
    await transact(storeSignOut);
    await removeToken();
    return token;
  }

  async function deleteAccount(): Promise<void> {
    const session = getSession(tables);
    if (!session) {
      throw new Error('Cannot delete the account: no session exists');
    }
    const setUnconfirmed = (isDeletionUnconfirmed: boolean) =>
      transact(transaction => updateSession(tables, transaction, { isDeletionUnconfirmed }));

    // A running sync would get a 401 after the deletion, and report an expired session.
    stopEngine();
    try {
      await setUnconfirmed(true);
      await createSessionApi(apiTransport, () => requireToken(tokenStore)).deleteAccount();
      await transact(transaction => storeAccountDeletion(tables, transaction, session.userId));
      await removeToken();
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized')) {
        await setUnconfirmed(session.isDeletionUnconfirmed);
        await expireSession(session.userId);
      }
      throw error;
    } finally {
      restartEngine();
    }
  }

  const account: Account = {
    store,
    requestCode: email => signInApi.requestCode({ email: normalizeEmail(email) }),
    verifyCode: (email, code) =>
      sessionMutex.runExclusive(() => signIn(normalizeEmail(email), normalizeCode(code))),
    async syncNow() {
      const userId = getUserId(tables);
      if (userId !== null) {
        await transact(transaction => requeueRejectedRows(tables, transaction, userId));
        await engine?.sync();
      }
    },
    async downloadData() {
      if (!engine) {
        throw new ApiError('aborted', 'Cannot download data: no session is active');
      }
      const { sync, callApi } = engine;
      await sync();
      return shareArchive(await callApi(fetchArchive), services);
    },
    async signOut() {
      const token = await sessionMutex.runExclusive(endSession);
      if (token !== null) {
        // The device no longer has the token. If this fails, it expires on the server unused.
        await createSessionApi(apiTransport, async () => token)
          .signOut()
          .catch(() => {});
      }
    },
    deleteAccount: () => sessionMutex.runExclusive(deleteAccount),
    dismissExpiry: () =>
      transact(transaction => transaction.remove('expiredSession', SINGLETON_ID)),
  };

  let knownUserId = getUserId(tables);
  const unsubscribe = database.subscribe(changes => {
    const isDeleteAll = changes.some(
      change => change.table === 'deleteRequests' && change.document,
    );
    if (isDeleteAll || knownUserId !== getUserId(tables)) {
      knownUserId = getUserId(tables);
      restartEngine();
    }
  });

  if (knownUserId === null) {
    // The iOS keychain outlives an uninstall.
    sessionMutex.runExclusive(removeToken);
  }
  restartEngine();

  function close(): void {
    isClosed = true;
    unsubscribe();
    stopEngine();
  }

  return { account, close };
}
