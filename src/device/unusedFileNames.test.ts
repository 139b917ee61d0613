import { getUnusedFileNames } from './unusedFileNames';

it('keeps names that are unused', () => {
  expect(getUnusedFileNames(['a.wav', 'b.wav'], ['c.wav'])).toEqual(['a.wav', 'b.wav']);
});

it('skips a suffix that any of the files would clash with', () => {
  expect(getUnusedFileNames(['a.wav', 'b.wav'], ['a.wav', 'b_2.wav'])).toEqual([
    'a_3.wav',
    'b_3.wav',
  ]);
});

it('compares names case-insensitively', () => {
  expect(getUnusedFileNames(['a.wav'], ['A.WAV'])).toEqual(['a_2.wav']);
});

it('inserts the suffix before the last extension', () => {
  expect(getUnusedFileNames(['a.1.wav'], ['a.1.wav'])).toEqual(['a.1_2.wav']);
});

it('appends the suffix to a name without an extension', () => {
  expect(getUnusedFileNames(['a'], ['a'])).toEqual(['a_2']);
});

it('ignores an entry without a name', () => {
  expect(getUnusedFileNames(['a.wav'], [null])).toEqual(['a.wav']);
});
