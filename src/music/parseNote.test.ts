import { formatNote } from './notes';
import { MELODY_NOTE_LIMITS, parseNote } from './parseNote';

test.each([
  ['Bb3', 58],
  ['bb3', 58],
  ['BB3', 58],
  ['B♭3', 58],
  ['a#3', 58],
  ['A♯ 3', 58],
  ['Ａ＃３', 58],
  [' c4 ', 60],
  ['b3', 59],
  ['Cb4', 59],
  ['B#3', 60],
  ['C1', 24],
  ['C8', 108],
])('"%s" is MIDI note %d', (text, midi) => {
  expect(parseNote(text)).toEqual({ midi, error: null });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['H3', 'invalidLetter'],
  ['60', 'invalidLetter'],
  ['ля3', 'invalidLetter'],
  ['Cx4', 'invalidAccidental'],
  ['C##4', 'invalidAccidental'],
  ['do4', 'invalidAccidental'],
  ['C', 'missingOctave'],
  ['bb', 'missingOctave'],
  ['C4#', 'trailingText'],
  ['C4.5', 'trailingText'],
  ['Cb1', 'outOfLimits'],
  ['C#8', 'outOfLimits'],
  ['C-1', 'outOfLimits'],
  ['C44', 'outOfLimits'],
])('"%s" fails with %s', (text, error) => {
  expect(parseNote(text)).toEqual({ midi: null, error });
});

test.each(['sharp', 'flat'] as const)(
  'every %s name that the app shows parses back',
  accidentals => {
    for (let midi = MELODY_NOTE_LIMITS.lowMidi; midi <= MELODY_NOTE_LIMITS.highMidi; midi++) {
      expect(parseNote(formatNote(midi, accidentals)).midi).toBe(midi);
    }
  },
);
