import { formatDayAndTime } from '../../i18n/format';
import { useNow, useSettings } from '../../model/hooks';
import { formatNoteRange } from '../../music/notes';
import type { IntakeDraft } from '../../records/types';
import { getIntakeVoice } from './intakeVoice';

/** The range that songs are fitted to, and the time of `intake`. */
export function useIntakeCaption(intake: IntakeDraft) {
  const { a4Hz, accidentals } = useSettings();
  const nowMs = useNow();
  const voice = getIntakeVoice(intake, a4Hz);
  return {
    range: voice ? formatNoteRange(voice.range, accidentals) : '',
    time: formatDayAndTime(intake.createdAt, nowMs),
  };
}
