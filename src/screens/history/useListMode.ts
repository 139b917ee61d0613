import { useCallback, useState } from 'react';
import type { Intake } from '../../records/types';
import { useBackButton } from '../../navigation/useBackButton';

/** What a press on a row does: open it, select it for Compare, or nothing beside a delete button. */
export type ListMode = 'browse' | 'select' | 'edit';

export const COMPARED_INTAKE_COUNT = 2;
const MIN_INTAKE_COUNTS: Record<ListMode, number> = {
  browse: 0,
  edit: 1,
  select: COMPARED_INTAKE_COUNT,
};

/** The list's mode and selection. Android's back button returns to `browse` before it navigates. */
export function useListMode(intakes: Intake[]) {
  const [mode, setMode] = useState<ListMode>('browse');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const changeMode = useCallback((newMode: ListMode) => {
    setMode(newMode);
    setSelectedIds([]);
  }, []);

  /** A third intake replaces the one that was selected last, so the first stays the baseline. */
  const toggleSelection = useCallback((id: string) => {
    setSelectedIds(ids =>
      ids.includes(id)
        ? ids.filter(otherId => otherId !== id)
        : [...ids.slice(0, COMPARED_INTAKE_COUNT - 1), id],
    );
  }, []);

  const returnToBrowse = useCallback(() => changeMode('browse'), [changeMode]);
  useBackButton(mode !== 'browse', returnToBrowse);

  // A sync can delete intakes at any time.
  const remainingIds = selectedIds.filter(id => intakes.some(intake => intake.id === id));
  if (intakes.length < MIN_INTAKE_COUNTS[mode]) {
    changeMode('browse');
  } else if (remainingIds.length < selectedIds.length) {
    setSelectedIds(remainingIds);
  }

  return { mode, changeMode, selectedIds, toggleSelection };
}
