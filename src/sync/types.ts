import type { StoreApi } from 'zustand/vanilla';
import type { ShareOutcome } from '../services';

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'failed';

export interface AccountState {
  /** The signed-in address; null when signed out. */
  email: string | null;
  /** The address that a 401 signed out, until the next sign-in or `dismissExpiry`. */
  expiredEmail: string | null;
  status: SyncStatus;
  lastSyncAt: string | null;
  /** The account's changes that the server has not confirmed, a queued Delete all included. */
  pendingCount: number;
  /** The account's rows that the server refused. */
  rejectedCount: number;
}

/** A method rejects with an ApiError when its request fails, and otherwise with the device's error. */
export interface Account {
  store: StoreApi<AccountState>;
  /** Asks the server to mail a sign-in code. */
  requestCode(email: string): Promise<void>;
  /** Signs in, assigns the anonymous rows to the account and starts syncing. */
  verifyCode(email: string, code: string): Promise<void>;
  /** Syncs, and retries rejected rows too. The outcome is in `store`. */
  syncNow(): Promise<void>;
  /** Hands an archive of the account's data to the share sheet. */
  downloadData(): Promise<ShareOutcome>;
  /** Keeps the local rows. It succeeds offline too. */
  signOut(): Promise<void>;
  /** Deletes the account on the server and makes its local rows anonymous. */
  deleteAccount(): Promise<void>;
  dismissExpiry(): Promise<void>;
}
