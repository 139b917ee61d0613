import fc from 'fast-check';
import { describeAdvice } from '../i18n/songs';
import { parseNote } from './parseNote';
import { createVoice, fitSong, fitSongs, splitShift, type Voice } from './songAdvice';

function parseRange(text: string) {
  const [lowMidi, highMidi] = text.split('–').map(name => parseNote(name).midi!);
  return { lowMidi, highMidi };
}

function createSong(notes: string, originalKey = 'C major') {
  const { lowMidi, highMidi } = parseRange(notes);
  return {
    title: notes,
    artist: null,
    originalKey,
    melodyLowMidi: lowMidi,
    melodyHighMidi: highMidi,
  };
}

const VOICES: Record<string, Voice> = {
  bass: createVoice(parseRange('E2–E4'), parseRange('A2–G3')),
  baritone: createVoice(parseRange('A2–C5'), parseRange('D3–B3')),
  soprano: createVoice(parseRange('C4–C6'), parseRange('G4–E5')),
  beginner: createVoice(parseRange('A3–D4'), null),
  alto: createVoice(parseRange('A3–C5'), null),
};

test.each([
  ['baritone', 'C3–C4', 'F major', 'Sing it as it is, in F major.'],
  ['baritone', 'C4–C5', 'F major', 'Right at your top note. Easier an octave lower, in F major.'],
  ['baritone', 'F3–F4', 'Bb major', 'On the high side for you. Easier in F♯ major (−4).'],
  ['bass', 'C4–C5', 'F major', 'Sing it an octave lower, in C♯ major (−4), and it fits.'],
  [
    'bass',
    'A3–A4',
    'D minor',
    'Fits if transposed by −5, to A minor. Easier an octave lower, in D minor.',
  ],
  ['bass', 'G4–E5', 'G major', 'Sing it 2 octaves lower, in B♭ major (+3), and it fits.'],
  ['soprano', 'C4–C5', 'F major', 'Right at your bottom note. Easier in B major (+6).'],
  ['soprano', 'D4–B4', 'D major', 'On the low side for you. Easier in G major (+5).'],
  [
    'soprano',
    'G3–E4',
    'C major',
    'Fits if transposed by +5, to F major. Easier an octave higher, in C major.',
  ],
  ['beginner', 'C4–F4', 'C major', 'Fits if transposed by −3. Sing it in A major.'],
  ['beginner', 'C4–C5', 'F major', 'The melody is 7 semitones wider than your range, in any key.'],
  [
    'alto',
    'C4–E5',
    'C major',
    'Try it in A♭ major. The lowest note is 1 semitone below your range.',
  ],
  ['alto', 'G#3–C5', 'C major', 'The melody is 1 semitone wider than your range, in any key.'],
])('a %s with %s in %s reads "%s"', (voiceName, notes, keyName, expectedLine) => {
  const voice = VOICES[voiceName];

  const line = describeAdvice(fitSong(createSong(notes, keyName), voice), voice.range, 'sharp');

  expect(line.replace(/\s/g, ' ')).toBe(expectedLine);
});

test('a voice uses the nearest semitones of the range', () => {
  expect(createVoice({ lowMidi: 56.6, highMidi: 72.4 }, null).range).toEqual(parseRange('A3–C5'));
});

test.each([
  [-6, 0, -6],
  [-7, -1, 5],
  [6, 0, 6],
  [12, 1, 0],
  [-18, -1, -6],
  [-19, -2, 5],
  [0, 0, 0],
])('a shift of %d is %d octaves and %d semitones', (shift, octaveShift, keyShift) => {
  expect(splitShift(shift)).toEqual({ octaveShift, keyShift });
});

test('songs sort by fit, with another octave before those that fit in none', () => {
  const songs = ['C3–C6', 'C4–E5', 'C3–C4', 'D4–D5', 'C4–C5', 'A3–A4'].map(notes =>
    createSong(notes),
  );

  const titles = fitSongs(songs, VOICES.alto).map(({ song }) => song.title);

  expect(titles).toEqual(['C4–C5', 'A3–A4', 'D4–D5', 'C3–C4', 'C4–E5', 'C3–C6']);
});

describe('for any voice and melody', () => {
  const noteRange = (minWidth: number) =>
    fc
      .tuple(fc.integer({ min: 33, max: 72 }), fc.integer({ min: minWidth, max: 30 }))
      .map(([lowMidi, width]) => ({ lowMidi, highMidi: lowMidi + width }));
  const fittedCase = fc
    .tuple(noteRange(5), fc.option(noteRange(0)), noteRange(0))
    .map(([range, tessitura, melody]) => {
      const song = { melodyLowMidi: melody.lowMidi, melodyHighMidi: melody.highMidi };
      return { range, melody, ...fitSong(song, createVoice(range, tessitura)) };
    });

  test('an advised transposition puts the melody inside the range, and differs from the status', () => {
    fc.assert(
      fc.property(fittedCase, ({ range, melody, fit, advice }) => {
        fc.pre('transposition' in advice);
        const shift = 12 * advice.transposition.octaveShift + advice.transposition.keyShift;

        expect(melody.lowMidi + shift).toBeGreaterThanOrEqual(range.lowMidi);
        expect(melody.highMidi + shift).toBeLessThanOrEqual(range.highMidi);
        expect(shift).not.toBe(fit.shift);
      }),
      { numRuns: 2000 },
    );
  });

  test('the advice says "too wide" or "near fit" exactly when no shift at all fits', () => {
    const shifts = Array.from({ length: 201 }, (_, index) => index - 100);
    fc.assert(
      fc.property(fittedCase, ({ range, melody, advice }) => {
        const hasShift = shifts.some(
          n => melody.lowMidi + n >= range.lowMidi && melody.highMidi + n <= range.highMidi,
        );

        expect(['tooWide', 'nearFit'].includes(advice.kind)).toBe(!hasShift);
      }),
      { numRuns: 2000 },
    );
  });
});
