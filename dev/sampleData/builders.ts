import { v4 as createUuid } from 'uuid';
import { STEPS } from '../../src/analysis/steps';
import type { IntakeDraft, SongContent } from '../../src/records/types';

/**
 * A fully valid intake from A2 to A4, with a new id. Unless it is overridden, `rangeSemitones`
 * follows `lowestMidi` and `highestMidi`.
 */
export function buildIntakeDraft(overrides: Partial<IntakeDraft> = {}): IntakeDraft {
  const { lowestMidi = 45, highestMidi = 69 } = overrides;
  const hasRange = lowestMidi !== null && highestMidi !== null;
  return {
    id: createUuid(),
    createdAt: '2025-05-03T09:30:00.000Z',
    tag: null,
    a4Hz: 440,
    validSteps: [...STEPS],
    noiseFloorDb: -62,
    lowestMidi,
    highestMidi,
    rangeSemitones: hasRange ? Math.round(highestMidi) - Math.round(lowestMidi) : null,
    vowelMidi: 57.04,
    accuracyCents: 8,
    stabilityCents: 6,
    centroidHz: 1640,
    timbreLabel: 'balanced',
    vibratoRateHz: 5.6,
    vibratoExtentCents: 42,
    tessituraLowMidi: 51,
    tessituraHighMidi: 59,
    comfortableKey: 'G major',
    ...overrides,
  };
}

/** An intake whose glides are invalid, so that it has no range and no key. */
export function buildIntakeDraftWithoutRange(overrides: Partial<IntakeDraft> = {}): IntakeDraft {
  return buildIntakeDraft({
    validSteps: ['silence', 'vowel', 'phrase'],
    lowestMidi: null,
    highestMidi: null,
    comfortableKey: null,
    ...overrides,
  });
}

/** A song whose melody runs from C4 to C5. */
export function buildSong(overrides: Partial<SongContent> = {}): SongContent {
  return {
    title: 'Happy Birthday to You',
    artist: 'Mildred and Patty Hill',
    originalKey: 'F major',
    melodyLowMidi: 60,
    melodyHighMidi: 72,
    ...overrides,
  };
}
