import { findClosestVoiceType } from './voiceTypes';

test.each([
  [38, 62, 'bass'],
  [48, 71, 'tenor'],
  [62, 90, 'soprano'],
])('MIDI %d to %d is closest to %s', (lowMidi, highMidi, expected) => {
  expect(findClosestVoiceType({ lowMidi, highMidi }, null)).toBe(expected);
});

test.each([
  [50, 56, 'baritone'],
  [57, 64, 'tenor'],
])('a tessitura of MIDI %d to %d breaks the tie at A2-C5 as %s', (lowMidi, highMidi, expected) => {
  expect(findClosestVoiceType({ lowMidi: 45, highMidi: 72 }, { lowMidi, highMidi })).toBe(expected);
});
