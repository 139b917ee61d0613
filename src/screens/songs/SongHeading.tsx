import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { formatKeyName } from '../../i18n/format';
import { useSettings } from '../../model/hooks';
import { formatNoteRange } from '../../music/notes';
import { getMelodyRange } from '../../music/songAdvice';
import type { SongContent } from '../../records/types';
import { spacing, useLayout } from '../../theme';

/** A song's title, artist, key and melody notes, with `children` beside or under them. */
export function SongHeading({ song, children }: { song: SongContent; children?: ReactNode }) {
  const { accidentals } = useSettings();
  const { isLargeText } = useLayout();
  const keyName = formatKeyName(song.originalKey, accidentals);
  return (
    <View style={[styles.heading, !isLargeText && styles.row]}>
      <View style={isLargeText ? styles.stackedText : styles.rowText}>
        <AppText variant="title">{song.title}</AppText>
        {song.artist !== null && (
          <AppText variant="detail" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
            {song.artist}
          </AppText>
        )}
        <AppText variant="detail" color="textSecondary">
          {`${keyName} · ${formatNoteRange(getMelodyRange(song), accidentals)}`}
        </AppText>
      </View>
      {children ? <View>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start', gap: spacing.chip },
  row: { flexDirection: 'row' },
  rowText: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
});
