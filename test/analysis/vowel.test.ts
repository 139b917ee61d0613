import {
  addPause,
  addVibrato,
  bendContour,
  createContour,
  type Contour,
} from '../../dev/voice/contour';
import { createTone } from '../../dev/voice/disturbances';
import { createRandom } from '../../dev/voice/random';
import { convertMidiReference, STANDARD_A4_HZ } from '../../src/music/notes';
import { getError, singStep, summarizeSounds } from './takes';

const VIBRATO = { rateHz: 5.5, extentCents: 70 };

function holdNote(midi: number): Contour {
  return createContour([
    [0.6, midi],
    [5.5, midi],
  ]);
}

function measureVowel(contour: Contour, a4Hz = STANDARD_A4_HZ) {
  return summarizeSounds({ vowel: singStep('vowel', contour) }, { a4Hz }).measurements;
}

describe('accuracy', () => {
  test('acceptance check 4: a 440 Hz sine is A4, within 3 cents', () => {
    const { measurements } = summarizeSounds({ vowel: createTone(6, 440, -20) });

    expect(measurements.vowelMidi).toBe(69);
    expect(measurements.accuracyCents).toBeLessThan(3);
  });

  describe.each([
    { note: 57, offsetCents: 0, a4Hz: 440 },
    { note: 45, offsetCents: -12, a4Hz: 415 },
    { note: 62, offsetCents: 30, a4Hz: 466 },
    { note: 69, offsetCents: -45, a4Hz: 432 },
    { note: 79, offsetCents: 45, a4Hz: 440 },
  ])('of note $note, $offsetCents cents off, at A4 = $a4Hz Hz', ({ note, offsetCents, a4Hz }) => {
    const contour = holdNote(convertMidiReference(note + offsetCents / 100, a4Hz, STANDARD_A4_HZ));

    test.each([
      ['without vibrato', contour],
      ['with vibrato', addVibrato(contour, VIBRATO)],
    ])('is within 1.5 cents %s', (_, sungContour) => {
      const { accuracyCents, vowelMidi } = measureVowel(sungContour, a4Hz);

      expect(getError(accuracyCents, Math.abs(offsetCents))).toBeLessThanOrEqual(1.5);
      expect(vowelMidi).toBeCloseTo(note + offsetCents / 100, 1);
    });
  });

  test('leaves out the scoop into the note and the fall from it', () => {
    const { accuracyCents } = measureVowel(
      createContour([
        [0.6, 55],
        [1, 57.1],
        [4, 57.1],
        [4.3, 54],
      ]),
    );

    expect(getError(accuracyCents, 10)).toBeLessThanOrEqual(1.5);
  });
});

describe('stability', () => {
  test('does not jump when the pitch sits between two semitones', () => {
    const onNote = measureVowel(holdNote(57)).stabilityCents;
    const betweenNotes = measureVowel(holdNote(57.5)).stabilityCents;

    expect(getError(betweenNotes, onNote)).toBeLessThan(1);
  });

  test('is the standard deviation of a slow wobble under a vibrato', () => {
    const wobble = addVibrato(holdNote(57), { rateHz: 0.8, extentCents: 20 });

    const { stabilityCents } = measureVowel(addVibrato(wobble, VIBRATO));

    expect(getError(stabilityCents, 20 / Math.SQRT2)).toBeLessThan(2);
  });

  test('ignores fry an octave below the held note', () => {
    const { stabilityCents } = measureVowel(bendContour(holdNote(57), t => (t > 4.7 ? -12 : 0)));

    expect(stabilityCents).toBeLessThan(6);
  });
});

describe('vibrato', () => {
  const cases = [50, 69].flatMap(note =>
    [4, 5.3, 6.7, 8].flatMap(rateHz =>
      [25, 150].map(extentCents => ({ note, rateHz, extentCents })),
    ),
  );

  test.each(cases)('of $rateHz Hz and ±$extentCents cents on note $note is measured', vibrato => {
    const figures = measureVowel(addVibrato(holdNote(vibrato.note), vibrato));

    expect(getError(figures.vibratoRateHz, vibrato.rateHz)).toBeLessThanOrEqual(0.15);
    expect(getError(figures.vibratoExtentCents, vibrato.extentCents)).toBeLessThanOrEqual(
      0.1 * vibrato.extentCents,
    );
    expect(figures.stabilityCents).toBeLessThan(6);
  });

  test.each([
    ['starts late', addVibrato(holdNote(57), VIBRATO, 3.2)],
    ['is split by a breath', addPause(addVibrato(holdNote(57), VIBRATO), 2.8, 0.5)],
  ])('keeps its rate and extent when it %s', (_, contour) => {
    const { vibratoRateHz, vibratoExtentCents } = measureVowel(contour);

    expect(getError(vibratoRateHz, VIBRATO.rateHz)).toBeLessThanOrEqual(0.15);
    expect(getError(vibratoExtentCents, VIBRATO.extentCents)).toBeLessThanOrEqual(7);
  });

  const random = createRandom(5);
  const randomOffsets = Array.from({ length: 200 }, () => 0.3 * random.getNormal());

  test.each([
    ['a straight tone', holdNote(57)],
    ['drift', bendContour(holdNote(57), timeS => 0.2 * timeS)],
    ['jitter', bendContour(holdNote(57), timeS => randomOffsets[Math.floor(timeS * 25)])],
    ['a 2 Hz wobble', addVibrato(holdNote(57), { rateHz: 2, extentCents: 60 })],
    ['an 11 Hz wobble', addVibrato(holdNote(57), { rateHz: 11, extentCents: 60 })],
    ['a swing of ±15 cents', addVibrato(holdNote(57), { rateHz: 5.5, extentCents: 15 })],
  ])('is not detected in %s', (_, contour) => {
    expect(measureVowel(contour)).toMatchObject({
      validSteps: ['silence', 'vowel'],
      vibratoRateHz: null,
      vibratoExtentCents: null,
    });
  });
});
