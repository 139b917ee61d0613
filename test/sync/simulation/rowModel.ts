/** One change that a singer made to a row. `label` is the tag or title; null for a deletion. */
export interface Write {
  label: string | null;
  updatedAtMs: number;
  deviceIndex: number;
  /** A Delete all outside the row's account removed the only copy, as it is meant to. */
  isDiscardable: boolean;
}

/** What happened to a row, as its singer would tell it. */
export interface RowHistory {
  /** The address of its account; null while it is anonymous. */
  owner: string | null;
  writes: Write[];
  /** When the server first stored it, by the true time. */
  firstStoredAtMs: number;
  /** At a Delete all of its account, the server or the tapping device held it. */
  isFinallyDeleted: boolean;
}

export interface DeleteAllTap {
  email: string;
  tappedAtMs: number;
  /** How late its request may have arrived. The server cannot measure that delay. */
  maxDelayMs: number;
}

/** The labels that the row may end with; null stands for absent. Usually there is one. */
export function getAllowedLabels(row: RowHistory, taps: DeleteAllTap[]): (string | null)[] {
  if (row.isFinallyDeleted) {
    return [null];
  }
  const ownTaps = taps.filter(tap => tap.email === row.owner);
  const keptWrites = row.writes.filter(write => !write.isDiscardable);
  const latestMs = Math.max(...keptWrites.map(write => write.updatedAtMs));
  const labels = row.writes
    .filter(write => write.updatedAtMs >= latestMs)
    .map(({ label }) => label);
  const mayBeAbsent =
    keptWrites.length === 0 ||
    ownTaps.some(tap => row.firstStoredAtMs <= tap.tappedAtMs + tap.maxDelayMs);
  return mayBeAbsent ? [...labels, null] : labels;
}
