import { buildIntakeDraft, buildIntakeDraftWithoutRange } from '../../dev/sampleData/builders';
import { convertToReference, getRange, getTessitura } from './figures';

test('reads the range and the tessitura', () => {
  const intake = buildIntakeDraft();

  expect(getRange(intake)).toEqual({ lowMidi: 45, highMidi: 69 });
  expect(getTessitura(intake)).toEqual({ lowMidi: 51, highMidi: 59 });
});

test('has no range when the glides are invalid', () => {
  expect(getRange(buildIntakeDraftWithoutRange())).toBeNull();
});

describe('convertToReference', () => {
  test('returns the same object for the same reference', () => {
    const intake = buildIntakeDraft();

    expect(convertToReference(intake, 440)).toBe(intake);
  });

  test('lowers every pitch and the key of a 415 Hz intake by about a semitone at 440 Hz', () => {
    expect(convertToReference(buildIntakeDraft({ a4Hz: 415 }), 440)).toMatchObject({
      a4Hz: 440,
      lowestMidi: expect.closeTo(43.987),
      highestMidi: expect.closeTo(67.987),
      vowelMidi: expect.closeTo(56.027),
      tessituraLowMidi: expect.closeTo(49.987),
      tessituraHighMidi: expect.closeTo(57.987),
      comfortableKey: 'F# major',
      accuracyCents: 8,
    });
  });

  test('counts the semitones between the converted nearest notes', () => {
    const intake = buildIntakeDraft({ a4Hz: 446, lowestMidi: 45, highestMidi: 69.4 });

    expect(convertToReference(intake, 440).rangeSemitones).toBe(25);
  });

  test('keeps missing figures null', () => {
    expect(convertToReference(buildIntakeDraftWithoutRange({ a4Hz: 415 }), 440)).toMatchObject({
      lowestMidi: null,
      rangeSemitones: null,
      comfortableKey: null,
    });
  });
});
