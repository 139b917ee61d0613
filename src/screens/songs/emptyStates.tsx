import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { commonText } from '../../i18n/common';
import { songsText } from '../../i18n/songs';
import type { NoteRange } from '../../music/notes';
import { STARTER_SONGS } from '../../music/starterSongs';
import { useGoBack } from '../../navigation/useGoBack';
import { useStartIntake } from '../../navigation/useStartIntake';

const NARROWEST_STARTER_SEMITONES = Math.min(
  ...STARTER_SONGS.map(song => song.melodyHighMidi - song.melodyLowMidi),
);

interface IntakeActionProps {
  /** A new take must not start above a Result, so the action there returns to it. */
  isAboveResult: boolean;
}

function IntakeButton({ isAboveResult, variant }: IntakeActionProps & { variant?: 'outline' }) {
  const goBack = useGoBack();
  const startIntake = useStartIntake();
  return isAboveResult ? (
    <Button label={songsText.backToResult} variant={variant} onPress={goBack} />
  ) : (
    <Button label={commonText.startIntake} icon="mic" variant={variant} onPress={startIntake} />
  );
}

function getNoRangeText(isAboveResult: boolean) {
  return isAboveResult ? songsText.noRange : songsText.noIntake;
}

/** Stands above songs that have no status yet. */
export function NoRangeNotice({ isAboveResult }: IntakeActionProps) {
  return (
    <Notice icon="info" tone="accent" {...getNoRangeText(isAboveResult)}>
      <IntakeButton isAboveResult={isAboveResult} variant="outline" />
    </Notice>
  );
}

export function NoRangeState({ isAboveResult }: IntakeActionProps) {
  return (
    <EmptyState motif={isAboveResult ? 'brokenTrace' : 'trace'} {...getNoRangeText(isAboveResult)}>
      <IntakeButton isAboveResult={isAboveResult} />
    </EmptyState>
  );
}

export function NoSuggestionState({
  range,
  isAboveResult,
}: IntakeActionProps & { range: NoteRange }) {
  const { title, message } = songsText.noSuggestion;
  return (
    <EmptyState
      motif="trace"
      title={title}
      message={message(range.highMidi - range.lowMidi, NARROWEST_STARTER_SEMITONES)}
    >
      <IntakeButton isAboveResult={isAboveResult} />
    </EmptyState>
  );
}

export function NoSongsState({ onAdd, onSuggest }: { onAdd(): void; onSuggest(): void }) {
  return (
    <EmptyState motif="keyboard" {...songsText.noSongs}>
      <Button label={songsText.addSong} icon="plus" onPress={onAdd} />
      <Button label={songsText.seeSuggestions} variant="text" onPress={onSuggest} />
    </EmptyState>
  );
}

/** A compact card, because the keyboard is usually open. */
export function NoMatchState({ onClear }: { onClear(): void }) {
  return (
    <Notice icon="search-x" tone="accent" {...songsText.noMatch}>
      <Button label={songsText.clearSearch} variant="outline" onPress={onClear} />
    </Notice>
  );
}
