import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { TouchableCard } from '../../components/Card';
import { Badge } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Row, RowFill } from '../../components/Row';
import { describeRange, formatKeyName, spellOutAccidentals } from '../../i18n/format';
import { describeAdvice, formatStatus, songsText } from '../../i18n/songs';
import { useSettings } from '../../model/hooks';
import type { Accidentals } from '../../music/notes';
import { fitSong, getMelodyRange, type Voice } from '../../music/songAdvice';
import { shiftRange } from '../../music/songFit';
import type { Song } from '../../records/types';
import { sizes } from '../../theme';
import { RangeBar } from './RangeBar';
import { SongHeading } from './SongHeading';

const STATUS_TONES = {
  fits: 'success',
  transposed: 'accent',
  nearFit: 'warning',
  outOfRange: 'danger',
} as const;

interface SongRowProps {
  song: Song;
  /** Null before the first valid range. The row then has no status. */
  voice: Voice | null;
}

function describeFit(song: Song, voice: Voice, accidentals: Accidentals) {
  const fittedSong = fitSong(song, voice);
  return {
    status: formatStatus(fittedSong.fit),
    tone: STATUS_TONES[fittedSong.fit.status],
    range: voice.range,
    shiftedMelody: shiftRange(getMelodyRange(song), fittedSong.fit.shift),
    advice: describeAdvice(fittedSong, voice.range, accidentals),
  };
}

export const SongRow = memo(function SongRowContent({ song, voice }: SongRowProps) {
  const navigation = useNavigation();
  const { accidentals } = useSettings();
  const fit = voice && describeFit(song, voice, accidentals);
  const isRejected = song.syncState === 'rejected';
  const labelParts = [
    song.title,
    song.artist,
    formatKeyName(song.originalKey, accidentals),
    describeRange(getMelodyRange(song), accidentals),
    fit?.status,
    fit?.advice,
    isRejected && songsText.notSynced,
  ];

  return (
    <TouchableCard
      label={spellOutAccidentals(labelParts.filter(Boolean).join(', '))}
      accessibilityHint={songsText.editHint}
      onPress={() => navigation.navigate('SongForm', { songId: song.id })}
      style={songCardStyles.card}
    >
      <SongHeading song={song}>{fit && <Badge label={fit.status} tone={fit.tone} />}</SongHeading>
      {fit && (
        <>
          <RangeBar range={fit.range} melody={fit.shiftedMelody} color={fit.tone} />
          <AppText variant="detail">{fit.advice}</AppText>
        </>
      )}
      {isRejected && (
        <Row>
          <Icon name="cloud-off" size={sizes.smallIcon} color="warning" />
          <RowFill>
            <AppText variant="detail" color="warning">
              {songsText.notSynced}
            </AppText>
          </RowFill>
        </Row>
      )}
    </TouchableCard>
  );
});

export const songCardStyles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 16 },
});
