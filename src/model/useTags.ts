import { useMemo } from 'react';
import { getTagKey } from '../records/inputRules';
import { useIntakes } from './hooks';

/** Keeps the first spelling of each tag. */
export function listDistinctTags(tags: (string | null)[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of new Set(tags)) {
    if (tag !== null && !tagsByKey.has(getTagKey(tag))) {
      tagsByKey.set(getTagKey(tag), tag);
    }
  }
  return [...tagsByKey.values()];
}

/** The tags of the saved intakes, most recently used first. */
export function useTags(): string[] {
  const intakes = useIntakes();
  return useMemo(() => listDistinctTags(intakes.map(intake => intake.tag)), [intakes]);
}
