import { formatCount } from './format';

export const homeText = {
  emptyTitle: 'No intakes yet',
  emptyMessage: 'Sing for forty seconds and see your range, your key and the songs that fit.',
  start: 'Start',
  startHint: '5 steps · 40 seconds · stays on your phone',
  rangeHeading: (day: string) => `Your range · ${day}`,
  openLatest: 'Open the latest result',
  semitones: 'Semitones',
  comfortableKey: 'Comfortable key',
  noRange: 'No range this time',
  noRangeReason: 'The slides could not be measured. The other figures are in the result.',
  benefits: [
    { icon: 'piano', title: 'Your range and key', detail: 'From your lowest to your highest note' },
    {
      icon: 'activity',
      title: 'How you hold a note',
      detail: 'Accuracy, stability, timbre, vibrato',
    },
    { icon: 'shield-check', title: 'Private by design', detail: 'Your voice is never uploaded' },
  ],
  damagedTitle: (count: number) => `${formatCount(count, 'record')} could not be read`,
  damagedMessage: 'Everything else is here. What could not be read is kept as it is.',
} as const;
