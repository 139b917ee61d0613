import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { reportFailedWrite } from '../../components/reportFailedWrite';
import { Row } from '../../components/Row';
import { describeMargins, songsText } from '../../i18n/songs';
import { useAppModel } from '../../model/hooks';
import type { NoteRange } from '../../music/notes';
import { getMelodyRange } from '../../music/songAdvice';
import type { SongContent } from '../../records/types';
import { sizes, spacing } from '../../theme';
import { RangeBar } from './RangeBar';
import { SongHeading } from './SongHeading';
import { songCardStyles } from './SongRow';

interface SuggestionRowProps {
  song: SongContent;
  range: NoteRange;
  isAdded: boolean;
}

export function SuggestionRow({ song, range, isAdded }: SuggestionRowProps) {
  const { records } = useAppModel();
  const melody = getMelodyRange(song);
  return (
    <Card style={songCardStyles.card}>
      <SongHeading song={song}>
        {isAdded ? (
          <Row
            accessible
            role="img"
            aria-label={songsText.addedLabel(song.title)}
            style={styles.action}
          >
            <Icon name="check" size={18} color="success" />
            <AppText variant="label" color="success">
              {songsText.added}
            </AppText>
          </Row>
        ) : (
          <Button
            label={songsText.add}
            accessibleLabel={songsText.addLabel(song.title)}
            variant="outline"
            icon="plus"
            onPress={() => reportFailedWrite(records.addSong(song))}
            style={styles.action}
          />
        )}
      </SongHeading>
      <RangeBar range={range} melody={melody} color="success" />
      <AppText variant="detail">{describeMargins(melody, range)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Both states have one size, so that the title does not reflow when the song is added.
  action: {
    minWidth: 84,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: spacing.tight,
    paddingHorizontal: spacing.chip,
  },
});
