import { countCharacters, getTagKey, normalizeOptionalText, normalizeText } from './inputRules';

test('counts an emoji as one character', () => {
  expect(countCharacters('la 🎤')).toBe(4);
});

test.each([
  ['outer spaces', '  warm up ', 'warm up'],
  ['inner white space', 'warm \t\n\u00a0up', 'warm up'],
  ['a line break between words', 'warm\nup', 'warm up'],
  ['control characters', 'wa\u0000rm\u007f up\u0085', 'warm up'],
  ['a control character between spaces', 'warm \u0000 up', 'warm up'],
])('normalises %s', (_name, text, expected) => {
  expect(normalizeText(text)).toBe(expected);
});

test('turns blank optional text into null', () => {
  expect(normalizeOptionalText(' \u0000 ')).toBeNull();
});

test('gives tags that differ in letter case and spaces one key', () => {
  expect(getTagKey(' Après  Practice ')).toBe(getTagKey('APRÈS practice'));
});
