import type { Accidentals } from '../music/notes';
import { getRange } from '../records/figures';
import type { IntakeDraft } from '../records/types';
import { commonText } from './common';
import { describeAccuracy, describeStability, describeTimbre, describeVibrato } from './figures';
import {
  describeRange,
  formatKeyName,
  formatLongDate,
  MISSING_FIGURE,
  spellOutAccidentals,
} from './format';
import { resultText } from './result';

export const shareCardText = {
  title: 'Share card',
  rangeHeading: (semitoneCount: number | null) =>
    semitoneCount === null ? 'My range' : `My range · ${resultText.semitones(semitoneCount)}`,
  drawing: 'Drawing your card…',
  contentsTitle: 'Only what you see',
  contentsDetail: (width: number, height: number) =>
    `A ${width} × ${height} picture, without your voice, tag or account.`,
  share: 'Share',
  save: 'Save image',
  shared: { title: 'Card shared' },
  saved: (fileName: string) => ({ title: 'Card saved', message: fileName }),
  failedTitle: 'Card not drawn',
  failedMessage: 'Your phone may be short of memory. Close other apps, then try again.',
} as const;

/** The text equivalent of the card. */
export function describeCard(intake: IntakeDraft, accidentals: Accidentals): string {
  const range = getRange(intake);
  const figures = [
    {
      title: shareCardText.rangeHeading(null),
      value: range ? describeRange(range, accidentals) : MISSING_FIGURE,
    },
    {
      title: resultText.comfortableKey,
      value: intake.comfortableKey
        ? formatKeyName(intake.comfortableKey, accidentals)
        : MISSING_FIGURE,
    },
    describeAccuracy(intake, accidentals),
    describeStability(intake),
    describeTimbre(intake),
    describeVibrato(intake),
  ];
  const sentences = [
    `Card of ${formatLongDate(intake.createdAt)}`,
    ...figures.map(
      ({ title, value }) =>
        `${title}: ${value === MISSING_FIGURE ? resultText.notMeasured : value}`,
    ),
    commonText.practiceNotice,
  ];
  return spellOutAccidentals(sentences.join('. '));
}
