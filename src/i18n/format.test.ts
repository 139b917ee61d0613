import { describeRange, formatCount, formatDay, formatKeyName, formatSigned } from './format';

const NOW_MS = new Date(2027, 0, 10, 0, 5).getTime();

test.each([
  [new Date(2027, 0, 10, 0, 1), 'Today'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday'],
  [new Date(2027, 0, 3), '3 Jan'],
  [new Date(2026, 11, 27), '27 Dec 2026'],
])('the local day of %s is "%s"', (date, expected) => {
  expect(formatDay(date.toISOString(), NOW_MS)).toBe(expected);
});

test('a count of one takes the singular', () => {
  expect([formatCount(1, 'song'), formatCount(2000, 'song')]).toEqual(['1 song', '2,000 songs']);
});

test('a negative number has a true minus sign', () => {
  expect(formatSigned(-4)).toBe('−4');
});

test('a stored key name is shown with its musical sign', () => {
  expect(formatKeyName('Bb major', 'sharp')).toBe('B♭ major');
});

test('a spoken range spells its accidentals out', () => {
  expect(describeRange({ lowMidi: 46, highMidi: 72 }, 'flat')).toBe('B flat 2 to C5');
});
