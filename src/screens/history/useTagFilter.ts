import { useMemo, useState } from 'react';
import { useIntakes } from '../../model/hooks';
import { useTags } from '../../model/useTags';
import { getTagKey } from '../../records/inputRules';
import { filterByTag } from './filterByTag';

/** The tag filter and the intakes that pass it. It clears when no intake has its tag any more. */
export function useTagFilter() {
  const intakes = useIntakes();
  const tags = useTags();
  const [tagKey, setTagKey] = useState<string | null>(null);
  const selectedTag = tags.find(tag => getTagKey(tag) === tagKey) ?? null;
  if (tagKey !== null && selectedTag === null) {
    setTagKey(null);
  }
  return {
    tags,
    selectedTag,
    selectTag: (tag: string | null) => setTagKey(tag === null ? null : getTagKey(tag)),
    filteredIntakes: useMemo(() => filterByTag(intakes, selectedTag), [intakes, selectedTag]),
  };
}
