import { findComfortableKey, serializeKey } from '../../src/music/keys';
import type { IntakeDraft } from '../../src/records/types';
import { buildIntakeDraft } from './builders';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const TAGS = ['after practice', 'before practice', null, 'morning'];

/** A repeatable value from -1 to 1 that looks random across consecutive indexes. */
function getVariation(index: number, phase: number): number {
  return Math.sin(index * 2.4 + phase);
}

/**
 * `count` intakes of a baritone who improves, newest first. They form pairs, before and after
 * practice, a few days apart. The newest is dated `latestTimeMs`.
 */
export function createSampleHistory(
  count: number,
  latestTimeMs = Date.parse('2025-05-03T17:40:00.000Z'),
): IntakeDraft[] {
  const daysBetweenPairs = count > 200 ? 1 : 4;
  return Array.from({ length: count }, (_, index) => {
    const progress = 1 - index / count;
    const isWarmedUp = index % 2 === 0;
    const ageMs = Math.floor(index / 2) * daysBetweenPairs * DAY_MS + (index % 2) * 50 * MINUTE_MS;
    const range = {
      lowMidi: 46.6 - 2 * progress + 0.6 * getVariation(index, 0),
      highMidi: 64.5 + 3.5 * progress + (isWarmedUp ? 1.2 : 0) + 0.5 * getVariation(index, 0.2),
    };
    const tessituraLowMidi = 49.5 + progress + 0.8 * getVariation(index, 2);
    const tessitura = { lowMidi: tessituraLowMidi, highMidi: tessituraLowMidi + 7 };
    const accuracyCents = 19 - 11 * progress + 3 * getVariation(index, 3);
    const hasVibrato = index % 5 !== 3;
    return buildIntakeDraft({
      createdAt: new Date(latestTimeMs - ageMs).toISOString(),
      tag: TAGS[index % TAGS.length],
      lowestMidi: range.lowMidi,
      highestMidi: range.highMidi,
      vowelMidi: 55 + accuracyCents / 100,
      accuracyCents,
      stabilityCents: 14 - 7 * progress + 2 * getVariation(index, 4),
      centroidHz: 1600 + 250 * getVariation(index, 5),
      vibratoRateHz: hasVibrato ? 5.5 + 0.4 * getVariation(index, 1) : null,
      vibratoExtentCents: hasVibrato ? 38 + 8 * getVariation(index, 2) : null,
      tessituraLowMidi: tessitura.lowMidi,
      tessituraHighMidi: tessitura.highMidi,
      comfortableKey: serializeKey(findComfortableKey(range, tessitura)),
    });
  });
}
