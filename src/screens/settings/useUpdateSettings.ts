import { Mutex } from 'async-mutex';
import { useState } from 'react';
import { useAppModel } from '../../model/hooks';
import type { Settings } from '../../records/types';

export type UpdateSettings = (
  getChanges: (current: Settings) => Partial<Settings>,
) => Promise<void>;

/**
 * Returns a function that writes settings and rejects when the write fails. `getChanges` runs after
 * the earlier writes, so that each of several quick taps on a stepper counts.
 */
export function useUpdateSettings(): UpdateSettings {
  const { records } = useAppModel();
  const [queue] = useState(() => new Mutex());
  return getChanges =>
    queue.runExclusive(() => records.updateSettings(getChanges(records.store.getState().settings)));
}
