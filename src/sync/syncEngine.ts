import type { Change, Database } from '../records/database';
import type { Services, Unsubscribe } from '../services';
import { createSessionApi, requireToken, type SessionApi } from './apiClient';
import { hasErrorCode } from './apiError';
import { subscribeToChanges } from './liveUpdates';
import { runSync } from './runSync';
import { createSyncScheduler } from './syncScheduler';
import type { SyncStatus } from './types';

interface SyncEngineOptions {
  database: Database;
  services: Pick<Services, 'apiTransport' | 'tokenStore' | 'connectivity' | 'lifecycle' | 'clock'>;
  userId: string;
  onStatus(status: SyncStatus): void;
  onUnauthorized(): Promise<void>;
}

export interface SyncEngine {
  /** Syncs even when the device reports no connection, since that report can be wrong. */
  sync(): Promise<void>;
  /** Runs `operation` with the session's API, handling a 401 as a sync does. `stop` aborts it. */
  callApi<T>(operation: (api: SessionApi) => Promise<T>): Promise<T>;
  /** Aborts every request. Late responses are ignored. */
  stop(): void;
}

function isPendingRow({ document }: Change): boolean {
  return document !== null && 'syncState' in document && document.syncState === 'pending';
}

/** Keeps one account in sync: after local changes, reconnection, foregrounding and server events. */
export function startSyncEngine(options: SyncEngineOptions): SyncEngine {
  const { database, services, userId, onStatus, onUnauthorized } = options;
  const { apiTransport, tokenStore, connectivity, lifecycle, clock } = services;
  const engineController = new AbortController();
  let token: string | null = null;
  let isConnected: boolean | undefined;
  let isInBackground = false;
  let unsubscribeFromChanges: Unsubscribe | null = null;

  async function getToken(): Promise<string> {
    token ??= await requireToken(tokenStore);
    return token;
  }

  async function callApi<T>(signal: AbortSignal, operation: (api: SessionApi) => Promise<T>) {
    try {
      return await operation(createSessionApi(apiTransport, getToken, signal));
    } catch (error) {
      if (hasErrorCode(error, 'unauthorized') && !signal.aborted) {
        await onUnauthorized();
      }
      throw error;
    }
  }

  const scheduler = createSyncScheduler(
    signal => callApi(signal, api => runSync({ database, api, clock, userId, signal })),
    status => onStatus(status === 'failed' && isConnected === false ? 'offline' : status),
  );

  function syncIfConnected(): void {
    if (isConnected) {
      scheduler.requestSync();
    }
  }

  function updateSocket(): void {
    if (isConnected && !isInBackground) {
      unsubscribeFromChanges ??= subscribeToChanges(apiTransport, getToken, syncIfConnected);
    } else {
      unsubscribeFromChanges?.();
      unsubscribeFromChanges = null;
    }
  }

  const subscriptions = [
    database.subscribe(changes => {
      if (changes.some(isPendingRow)) {
        syncIfConnected();
      }
    }),
    connectivity.subscribe(isNowConnected => {
      isConnected = isNowConnected;
      updateSocket();
      if (isConnected) {
        scheduler.requestSync();
      } else {
        scheduler.cancel();
        onStatus('offline');
      }
    }),
    lifecycle.subscribe(state => {
      const wasInBackground = isInBackground;
      if (state !== 'inactive') {
        isInBackground = state === 'background';
        updateSocket();
      }
      if (wasInBackground && !isInBackground) {
        syncIfConnected();
      }
    }),
  ];

  return {
    sync: scheduler.requestSync,
    callApi: operation => callApi(engineController.signal, operation),
    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      unsubscribeFromChanges?.();
      scheduler.cancel();
      engineController.abort();
    },
  };
}
