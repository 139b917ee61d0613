/** Text limits count code points, as the server does. See `countCharacters`. */
export const MAX_TAG_LENGTH = 30;
export const MAX_TITLE_LENGTH = 80;
export const MAX_ARTIST_LENGTH = 80;

export const MIN_A4_HZ = 415;
export const MAX_A4_HZ = 466;

// eslint-disable-next-line no-control-regex -- Matching control characters is the purpose.
const CONTROL_CHARACTERS = /[\u0000-\u001f\u007f-\u009f]/g;

/** The number of Unicode code points in `text`. `text.length` counts an emoji as two. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trims `text`, collapses inner white space to one space and drops control characters. */
export function normalizeText(text: string): string {
  // Tabs and line breaks are control characters too, so they become spaces first.
  return text.replace(/\s/g, ' ').replace(CONTROL_CHARACTERS, '').replace(/ +/g, ' ').trim();
}

/** As `normalizeText`, and null when no text remains. */
export function normalizeOptionalText(text: string | null): string | null {
  return normalizeText(text ?? '') || null;
}

/** Two tags with the same key are the same tag. */
export function getTagKey(tag: string): string {
  return normalizeText(tag).toLowerCase();
}
