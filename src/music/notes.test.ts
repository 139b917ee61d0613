import {
  convertHzToMidi,
  convertMidiReference,
  convertMidiToHz,
  formatNote,
  getCentsOffset,
} from './notes';

test('A4 is MIDI 69 at any reference', () => {
  expect(convertHzToMidi(415, 415)).toBe(69);
});

test('middle C is 261.63 Hz at A4 = 440 Hz', () => {
  expect(convertMidiToHz(60, 440)).toBeCloseTo(261.63, 2);
});

test('A4 at 415 Hz is about a semitone lower against 440 Hz', () => {
  expect(convertMidiReference(69, 415, 440)).toBeCloseTo(67.99, 2);
});

test('the cents offset is negative below the nearest semitone', () => {
  expect(getCentsOffset(59.8)).toBeCloseTo(-20);
});

test.each([
  [60, 'sharp', 'C4'],
  [58, 'sharp', 'A♯3'],
  [58, 'flat', 'B♭3'],
  [59.6, 'flat', 'C4'],
  [59.4, 'flat', 'B3'],
] as const)('MIDI %d with %s accidentals is %s', (midi, accidentals, expected) => {
  expect(formatNote(midi, accidentals)).toBe(expected);
});
