import { isSameDay } from 'date-fns/isSameDay';
import {
  formatCount,
  formatDay,
  formatInteger,
  formatSigned,
  formatTime,
  spellOutAccidentals,
} from './format';

/** The words for a fall and for a rise of a figure. */
export type DirectionWords = readonly [fall: string, rise: string];

export const compareText = {
  title: 'Compare',
  range: 'Range',
  semitoneUnit: (count: number) => (Math.abs(count) === 1 ? 'semitone' : 'semitones'),
  sameRange: 'Same range',
  sameWidth: 'Same width',
  rangeChange: (earlierCount: number, laterCount: number) =>
    earlierCount === laterCount
      ? `${formatCount(laterCount, 'semitone')} both times`
      : `From ${earlierCount} to ${formatCount(laterCount, 'semitone')}`,
  noRangeTitle: 'No range to compare',
  noRangeMessage: 'A range needs both slides, in both intakes.',

  earlier: 'Earlier',
  later: 'Later',
  change: 'Change',
  highest: 'Highest',
  lowest: 'Lowest',
  key: 'Key',
  same: 'same',
  sameNote: 'same note',
  different: 'different',
  noVibrato: 'None',
  vibratoGained: 'new',
  vibratoLost: 'gone',
  notMeasured: 'not measured',
  units: { semitones: ' st', cents: '¢', hertz: ' Hz' },
  pitchDistance: (cents: number) =>
    `${formatInteger(Math.abs(cents))}¢ ${cents < 0 ? 'lower' : 'higher'}`,
  directions: {
    accuracy: ['closer', 'further off'],
    stability: ['steadier', 'less steady'],
    vibrato: ['slower', 'faster'],
    timbre: ['darker', 'brighter'],
  } satisfies Record<string, DirectionWords>,

  unitNote:
    '1 st is one semitone, or 100 cents (¢). The cents under a note show how far it was sharp or flat.',
  variationNote: 'A semitone or two from one take to the next is ordinary.',
  convertedTitle: (a4Hz: number) => `Notes are shown at A4 = ${a4Hz} Hz`,
  convertedMessage: (earlierA4Hz: number, laterA4Hz: number) =>
    `These intakes were measured at ${[...new Set([earlierA4Hz, laterA4Hz])].join(' and ')} Hz. ` +
    'Accuracy stays as it was measured.',
  missingTitle: 'An intake is gone',
  missingMessage: 'One of the two was deleted, here or on another device.',
  backToHistory: 'Back to History',
} as const;

/** As `formatSigned`, with thousands grouped: "+1,230". */
export function formatDelta(delta: number): string {
  return Number.isInteger(delta)
    ? `${delta < 0 ? '−' : '+'}${formatInteger(Math.abs(delta))}`
    : formatSigned(delta);
}

/** The headings of the two columns: their days or, on one day, their times. */
export function formatColumnHeadings(earlierTime: string, laterTime: string, nowMs: number) {
  const isOneDay = isSameDay(earlierTime, laterTime);
  return [earlierTime, laterTime].map(time =>
    isOneDay ? formatTime(time) : formatDay(time, nowMs),
  );
}

/** Replaces the table's abbreviations, which screen readers misread. */
export function spellOutUnits(text: string): string {
  return spellOutAccidentals(text)
    .replace(/\b1 st\b/g, '1 semitone')
    .replace(/(\d) st\b/g, '$1 semitones')
    .replace(/\b1¢/g, '1 cent')
    .replace(/¢/g, ' cents');
}
