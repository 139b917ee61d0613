import type { Intake, RowFields, Song } from './types';

export const COLLECTIONS = ['intakes', 'songs'] as const;
export type Collection = (typeof COLLECTIONS)[number];

/** A deleted row of an account. It keeps no content. */
export interface Tombstone extends RowFields {
  isDeleted: true;
}

export type Row = Intake | Song | Tombstone;

/** The `updatedAt` of a final tombstone, which no edit can exceed. */
export const FINAL_TIMESTAMP = '9999-12-31T23:59:59.999Z';

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** Compares instants: negative when `a` is earlier than `b`, 0 when they are equal. */
export function compareTimestamps(a: string, b: string): number {
  return Date.parse(a) - Date.parse(b);
}

export function isTombstone(row: object): row is Tombstone {
  return 'isDeleted' in row;
}

/** The ownership fields of a row that has just changed on this device. */
export function createOwnership(userId: string | null): Pick<RowFields, 'userId' | 'syncState'> {
  return { userId, syncState: userId === null ? 'local' : 'pending' };
}

/** The `updatedAt` of a change to `row`. It increases even when the device clock is behind. */
export function getNextTimestamp(row: RowFields, nowMs: number): string {
  return formatTimestamp(Math.max(nowMs, Date.parse(row.updatedAt) + 1));
}

export function createTombstone(row: RowFields, updatedAt: string): Tombstone {
  const { id, createdAt, userId } = row;
  return { id, createdAt, updatedAt, ...createOwnership(userId), isDeleted: true };
}
