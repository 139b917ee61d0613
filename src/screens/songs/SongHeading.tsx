import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatKeyName } from '../../i18n/format';
import { useSettings } from '../../model/hooks';
import { formatNoteRange } from '../../music/notes';
import { getMelodyRange } from '../../music/songAdvice';
import type { SongContent } from '../../records/types';
import { spacing, useLayout } from '../../theme';

/** A longer title takes the card's whole width, and `children` move down beside the details. */
const MAX_SHORT_TITLE_LENGTH = 32;

/** A song's title, artist, key and melody notes, with `children` beside or under them. */
export function SongHeading({ song, children }: { song: SongContent; children?: ReactNode }) {
  const { accidentals } = useSettings();
  const { isLargeText } = useLayout();
  const isTitleLong = song.title.length > MAX_SHORT_TITLE_LENGTH;
  const title = <AppText variant="title">{song.title}</AppText>;
  const keyName = formatKeyName(song.originalKey, accidentals);
  return (
    <View>
      {isTitleLong && title}
      <View style={[styles.columns, !isLargeText && styles.row]}>
        <View style={isLargeText ? styles.stackedText : styles.rowText}>
          {!isTitleLong && title}
          {song.artist !== null && (
            <AppText variant="detail" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
              {song.artist}
            </AppText>
          )}
          <AppText variant="detail" color="textSecondary">
            {`${keyName} · ${formatNoteRange(getMelodyRange(song), accidentals)}`}
          </AppText>
        </View>
        {children ? <View style={isTitleLong && styles.lowered}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', gap: spacing.chip },
  row: { flexDirection: 'row' },
  rowText: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  lowered: { marginTop: spacing.tight },
});
