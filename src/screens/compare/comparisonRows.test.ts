import fc from 'fast-check';
import { buildIntakeDraft } from '../../../dev/sampleData/builders';
import type { IntakeDraft } from '../../records/types';
import { getPitchDelta } from './comparison';
import { createComparisonRows } from './comparisonRows';

const NO_VIBRATO = { vibratoRateHz: null, vibratoExtentCents: null };

function getRow(label: string, earlier: Partial<IntakeDraft>, later: Partial<IntakeDraft>) {
  const comparison = { earlier: buildIntakeDraft(earlier), later: buildIntakeDraft(later) };
  return createComparisonRows(comparison, 'sharp').find(row => row.label === label)!;
}

test('a small rise across a note boundary is one semitone by name, with its true cents', () => {
  expect(getRow('Highest', { highestMidi: 71.45 }, { highestMidi: 71.55 })).toMatchObject({
    earlier: { value: 'B4', detail: '+45¢' },
    later: { value: 'C5', detail: '−45¢' },
    change: { value: '+1 st', detail: '10¢ higher' },
  });
});

test('a large rise within one note is the same note, with its true cents', () => {
  const { change } = getRow('Highest', { highestMidi: 71.6 }, { highestMidi: 72.4 });

  expect(change).toEqual({ value: 'same note', detail: '80¢ higher', trend: 'same' });
});

test.each([
  ['Highest', { highestMidi: 70 }, 'better'],
  ['Highest', { highestMidi: 68 }, 'changed'],
  ['Lowest', { lowestMidi: 44 }, 'better'],
  ['Lowest', { lowestMidi: 46 }, 'changed'],
  ['Accuracy', { accuracyCents: 3 }, 'better'],
  ['Accuracy', { accuracyCents: 20 }, 'changed'],
])('%s with %j is %s', (label, later, trend) => {
  expect(getRow(label, {}, later).change).toMatchObject({ trend });
});

test('the delta in cents is within a cent of the exact distance', () => {
  const midi = fc.double({ min: 33, max: 96, noNaN: true });
  fc.assert(
    fc.property(midi, midi, (earlier, later) => {
      const error = getPitchDelta(earlier, later).cents - 100 * (later - earlier);
      expect(Math.abs(error)).toBeLessThan(1.001);
    }),
  );
});

test('values that read the same have no change', () => {
  const { change } = getRow('Stability', { stabilityCents: 5.6 }, { stabilityCents: 6.4 });

  expect(change).toMatchObject({ value: 'same' });
});

test('a change of vibrato rate has no floating-point noise', () => {
  const { change } = getRow('Vibrato', { vibratoRateHz: 5.44 }, { vibratoRateHz: 5.56 });

  expect(change).toMatchObject({ value: '+0.2 Hz', detail: 'faster' });
});

test.each([
  [NO_VIBRATO, {}, 'new'],
  [{}, NO_VIBRATO, 'gone'],
  [NO_VIBRATO, NO_VIBRATO, 'same'],
])('vibrato from %j to %j is "%s"', (earlier, later, value) => {
  expect(getRow('Vibrato', earlier, later).change).toMatchObject({ value });
});

test('an invalid vowel is not reported as a straight tone', () => {
  const row = getRow('Vibrato', {}, { ...NO_VIBRATO, validSteps: ['silence', 'phrase'] });

  expect(row).toMatchObject({ later: null, change: 'Needs the held note' });
});

test('a change of timbre groups its thousands', () => {
  const { change } = getRow('Timbre', { centroidHz: 2870 }, { centroidHz: 1640 });

  expect(change).toMatchObject({ value: '−1,230 Hz', detail: 'darker' });
});
