import type { SongContent } from '../../records/types';

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const SPACES_AND_PUNCTUATION = /[\s.,!?'‘’"“”()-]/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  æ: 'ae',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** `text` without letter case, accents, spaces and punctuation. */
export function createSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter])
    .replace(SPACES_AND_PUNCTUATION, '');
}

/** Returns a predicate that holds when each word of `query` occurs in the title or the artist. */
export function createSongMatcher(query: string) {
  const words = query.split(/\s/).map(createSearchKey).filter(Boolean);
  return ({ title, artist }: Pick<SongContent, 'title' | 'artist'>): boolean => {
    if (words.length === 0) {
      return true;
    }
    const keys = [createSearchKey(title), createSearchKey(artist ?? '')];
    return words.every(word => keys.some(key => key.includes(word)));
  };
}
