import {
  createKey,
  findComfortableKey,
  formatKey,
  parseKey,
  serializeKey,
  transposeKey,
} from './keys';

describe('key names', () => {
  test('B♭ major keeps its conventional spelling with sharps', () => {
    expect(formatKey(createKey(70, 'major'), 'sharp')).toBe('B♭ major');
  });

  test.each([
    ['sharp', 'F♯ major'],
    ['flat', 'G♭ major'],
  ] as const)('%s accidentals choose %s', (accidentals, expected) => {
    expect(formatKey(createKey(66, 'major'), accidentals)).toBe(expected);
  });

  test('a stored name parses back to its key', () => {
    const key = createKey(63, 'minor');
    expect(parseKey(serializeKey(key))).toEqual(key);
  });

  test('transposing below C wraps to the previous octave', () => {
    expect(serializeKey(transposeKey(parseKey('C major'), -4))).toBe('Ab major');
  });
});

describe('findComfortableKey', () => {
  const findKeyName = (range: number[], tessitura: number[]) =>
    serializeKey(
      findComfortableKey(
        { lowMidi: range[0], highMidi: range[1] },
        { lowMidi: tessitura[0], highMidi: tessitura[1] },
      ),
    );

  test('takes the note nearest the centre of the tessitura as the tonic', () => {
    expect(findKeyName([45, 72], [51.2, 58.6])).toBe('G major');
  });

  test('lowers the tonic until its octave is in the range', () => {
    expect(findKeyName([45, 64], [53, 57])).toBe('E major');
  });

  test('raises a tonic that is below the range', () => {
    expect(findKeyName([57, 76], [53, 57])).toBe('A major');
  });

  test('does not move the tonic when the range is under an octave', () => {
    expect(findKeyName([53, 62], [56, 60])).toBe('Bb major');
  });
});
