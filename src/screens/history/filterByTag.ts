import { getTagKey } from '../../records/inputRules';

/** The intakes whose tag equals `tag` apart from letter case and spacing. Null selects all. */
export function filterByTag<T extends { tag: string | null }>(intakes: T[], tag: string | null) {
  if (tag === null) {
    return intakes;
  }
  const tagKey = getTagKey(tag);
  return intakes.filter(intake => intake.tag !== null && getTagKey(intake.tag) === tagKey);
}
