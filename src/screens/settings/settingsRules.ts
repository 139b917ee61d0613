import { number, ValidationError } from 'yup';
import { deleteAllText, referencePitchText } from '../../i18n/settings';
import { MAX_A4_HZ, MIN_A4_HZ } from '../../records/inputRules';

const OUT_OF_RANGE_MESSAGE = referencePitchText.outOfRange(MIN_A4_HZ, MAX_A4_HZ);

function compactText(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}

/** yup's own cast would accept "4.4e2" and "0x1B8", and reject the unit. */
function castA4Text(_value: unknown, text: string): number {
  const match = /^(\d+)(HZ)?$/.exec(compactText(text));
  return match ? Number(match[1]) : NaN;
}

const a4Schema = number()
  .transform(castA4Text)
  .typeError(referencePitchText.notWholeNumber)
  .required()
  .min(MIN_A4_HZ, OUT_OF_RANGE_MESSAGE)
  .max(MAX_A4_HZ, OUT_OF_RANGE_MESSAGE);

/** Accepts a whole number in the allowed range, with any spaces and an optional "Hz". */
export function parseA4Text(text: string): { a4Hz: number } | { error: string } {
  try {
    return { a4Hz: a4Schema.validateSync(text) };
  } catch (error) {
    if (error instanceof ValidationError) {
      return { error: error.message };
    }
    throw error;
  }
}

export function clampA4(a4Hz: number): number {
  return Math.min(MAX_A4_HZ, Math.max(MIN_A4_HZ, a4Hz));
}

/** `partial` means that more typing can still complete the word. Case and spaces are ignored. */
export function matchDeleteWord(text: string): 'complete' | 'partial' | 'mismatch' {
  const typedWord = compactText(text);
  if (typedWord === deleteAllText.word) {
    return 'complete';
  }
  return deleteAllText.word.startsWith(typedWord) ? 'partial' : 'mismatch';
}
