import { getKeyboardSpan, getOctaveMarks, layOutKeys } from './keyboardGeometry';

const SIZE = { width: 290, height: 60 };

test('the keyboard spans C2 to C6 for a range inside it', () => {
  expect(getKeyboardSpan([{ lowMidi: 45, highMidi: 84.4 }])).toEqual({ lowMidi: 36, highMidi: 84 });
});

test('the keyboard widens by whole octaves for a range outside C2 to C6', () => {
  expect(getKeyboardSpan([{ lowMidi: 35, highMidi: 85 }])).toEqual({ lowMidi: 24, highMidi: 96 });
});

test('the last key ends at the right edge', () => {
  const lastKey = layOutKeys(getKeyboardSpan([]), SIZE).at(-1)!;
  expect(lastKey.x + lastKey.width).toBeCloseTo(SIZE.width);
});

test('each C has a mark with its octave number', () => {
  const marks = getOctaveMarks(layOutKeys(getKeyboardSpan([]), SIZE));
  expect(marks.map(mark => mark.label)).toEqual(['C2', 'C3', 'C4', 'C5', 'C6']);
});
