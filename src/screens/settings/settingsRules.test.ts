import { matchDeleteWord, parseA4Text } from './settingsRules';

describe('parseA4Text', () => {
  test.each([
    ['415', 415],
    ['466', 466],
    [' 442 ', 442],
    ['442Hz', 442],
    ['442 hz', 442],
    ['4 42\u00a0HZ', 442],
  ])('accepts "%s"', (text, a4Hz) => {
    expect(parseA4Text(text)).toEqual({ a4Hz });
  });

  test.each(['414', '467', '0', '4400'])('gives the allowed range for "%s"', text => {
    expect(parseA4Text(text)).toEqual({ error: 'Choose a pitch from 415 to 466 Hz.' });
  });

  test.each(['', ' ', 'Hz', 'A4', '440.5', '440,5', '-440', '4.4e2', '0x1B8', '440 kHz'])(
    'asks for a whole number for "%s"',
    text => {
      expect(parseA4Text(text)).toEqual({ error: 'Type a whole number, such as 442.' });
    },
  );
});

test.each([
  ['DELETE', 'complete'],
  [' delete ', 'complete'],
  ['De lete', 'complete'],
  ['', 'partial'],
  ['delet', 'partial'],
  ['DELETED', 'mismatch'],
  ['yes', 'mismatch'],
])('matchDeleteWord("%s") is %s', (text, expected) => {
  expect(matchDeleteWord(text)).toBe(expected);
});
