import { createVoice, type Voice } from '../../music/songAdvice';
import { convertToReference, getRange, getTessitura } from '../../records/figures';
import type { IntakeDraft } from '../../records/types';

export function hasRange(intake: IntakeDraft): boolean {
  return getRange(intake) !== null;
}

/** The voice that `intake` measured, against the reference `a4Hz`. Null without a valid range. */
export function getIntakeVoice(intake: IntakeDraft, a4Hz: number): Voice | null {
  const convertedIntake = convertToReference(intake, a4Hz);
  const range = getRange(convertedIntake);
  return range && createVoice(range, getTessitura(convertedIntake));
}
