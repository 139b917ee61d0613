import { getTagKey } from '../../records/inputRules';

/** The intakes whose tag equals `tag` apart from letter case and spacing. Null selects all. */
export function filterByTag<T extends { tag: string | null }>(intakes: T[], tag: string | null) {
  if (tag === null) {
    return intakes;
  }
  const tagKey = getTagKey(tag);
  // Normalising text is slow on Hermes, so each spelling is normalised once.
  const spellings = [...new Set(intakes.map(intake => intake.tag))];
  const matches = new Set(spellings.filter(other => other !== null && getTagKey(other) === tagKey));
  return intakes.filter(intake => matches.has(intake.tag));
}
