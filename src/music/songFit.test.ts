import fc from 'fast-check';
import { Note } from 'tonal';
import type { NoteRange } from './notes';
import { findSongFit, type SongFit } from './songFit';

function createRange(low: string, high: string): NoteRange {
  return { lowMidi: Note.midi(low)!, highMidi: Note.midi(high)! };
}

/** Tries each shift in turn, as the rule is worded. */
function searchFit(melody: NoteRange, range: NoteRange): SongFit {
  const shifts = [0, -1, 1, -2, 2, -3, 3, -4, 4, -5, 5, -6, 6];
  const shift = shifts.find(
    n => melody.lowMidi + n >= range.lowMidi && melody.highMidi + n <= range.highMidi,
  );
  if (shift !== undefined) {
    return { status: shift === 0 ? 'fits' : 'transposed', shift };
  }
  const nearShift = shifts.find(
    n => melody.highMidi + n === range.highMidi && melody.lowMidi + n === range.lowMidi - 1,
  );
  return nearShift ? { status: 'nearFit', shift: nearShift } : { status: 'outOfRange', shift: 0 };
}

describe('for the range A3–C5', () => {
  const range = createRange('A3', 'C5');

  test.each([
    ['A3', 'C5', 'fits', 0],
    ['E4', 'E4', 'fits', 0],
    ['C4', 'D5', 'transposed', -2],
    ['G3', 'G4', 'transposed', 2],
    ['F#4', 'F#5', 'transposed', -6],
    ['G4', 'G5', 'outOfRange', 0],
    ['C4', 'E5', 'nearFit', -4],
    ['F3', 'A4', 'nearFit', 3],
    ['G#3', 'C5', 'outOfRange', 0],
    ['D#4', 'G5', 'outOfRange', 0],
    ['C4', 'F5', 'outOfRange', 0],
  ])('the melody %s–%s is %s with shift %d', (low, high, status, shift) => {
    expect(findSongFit(createRange(low, high), range)).toEqual({ status, shift });
  });
});

test('the fit equals that of a brute-force search', () => {
  const offset = fc.integer({ min: -15, max: 15 });
  fc.assert(
    fc.property(
      fc.integer({ min: 33, max: 72 }),
      fc.integer({ min: 5, max: 36 }),
      offset,
      offset,
      (lowMidi, width, lowOffset, widthOffset) => {
        const range = { lowMidi, highMidi: lowMidi + width };
        const melody = {
          lowMidi: lowMidi + lowOffset,
          highMidi: lowMidi + lowOffset + Math.max(0, width + widthOffset),
        };

        expect(findSongFit(melody, range)).toEqual(searchFit(melody, range));
      },
    ),
    { numRuns: 5000 },
  );
});
