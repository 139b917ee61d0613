import { openDatabase } from '../records/database';
import { openRecords } from '../records/openRecords';
import type { Records } from '../records/types';
import type { Services } from '../services';
import { openAccount } from './openAccount';
import type { Account } from './types';

export interface UserData {
  records: Records;
  account: Account;
  /** Stops every timer, request and subscription. */
  close(): void;
}

/** Loads storage and, when signed in, starts syncing. Rejects when storage cannot be read at all. */
export async function openUserData(services: Services): Promise<UserData> {
  const database = await openDatabase(services.keyValueStore);
  const records = await openRecords(database, services);
  return { records, ...openAccount(database, services) };
}
