import type { SyncStatus } from './types';

export const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

export interface SyncScheduler {
  /**
   * Syncs now, or again after the running sync, and restarts the retry delays. Resolves when no
   * sync is running, whatever the outcome.
   */
  requestSync(): Promise<void>;
  /** Aborts the running sync and cancels the retry. */
  cancel(): void;
}

/** Runs `sync` one at a time, and retries a failure after each of RETRY_DELAYS_MS. */
export function createSyncScheduler(
  sync: (signal: AbortSignal) => Promise<void>,
  onStatus: (status: SyncStatus) => void,
): SyncScheduler {
  let running: { controller: AbortController; completion: Promise<void> } | null = null;
  let isRequested = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function syncWhileRequested(signal: AbortSignal): Promise<void> {
    let hasSucceeded: boolean;
    do {
      isRequested = false;
      hasSucceeded = await sync(signal).then(
        () => true,
        () => false,
      );
      if (signal.aborted) {
        return;
      }
    } while (isRequested);

    running = null;
    if (!hasSucceeded && retryCount < RETRY_DELAYS_MS.length) {
      retryTimer = setTimeout(startSync, RETRY_DELAYS_MS[retryCount++]);
    }
    onStatus(hasSucceeded ? 'idle' : 'failed');
  }

  function startSync(): Promise<void> {
    clearTimeout(retryTimer);
    isRequested = true;
    if (!running) {
      onStatus('syncing');
      const controller = new AbortController();
      running = { controller, completion: syncWhileRequested(controller.signal) };
    }
    return running.completion;
  }

  return {
    requestSync() {
      retryCount = 0;
      return startSync();
    },
    cancel() {
      clearTimeout(retryTimer);
      running?.controller.abort();
      running = null;
    },
  };
}
