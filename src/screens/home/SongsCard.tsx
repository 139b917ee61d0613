import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { TouchableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconRow } from '../../components/IconRow';
import { songsCardText } from '../../i18n/songs';
import { useSongs } from '../../model/hooks';
import { fitSong, getFitGroup, type Voice } from '../../music/songAdvice';
import { suggestSongs } from '../../music/songSuggestions';
import type { Song } from '../../records/types';
import { useIntakeChoice } from '../songs/useIntakeChoice';

function summarizeSongs(songs: Song[], voice: Voice | null): string {
  if (!voice) {
    return songsCardText.noRange;
  }
  if (songs.length === 0) {
    return songsCardText.noSongs(suggestSongs(voice).length);
  }
  const groups = songs.map(song => getFitGroup(fitSong(song, voice)));
  return songsCardText.summary({
    songCount: songs.length,
    fittingCount: groups.filter(group => group === 'fits' || group === 'transposed').length,
    otherOctaveCount: groups.filter(group => group === 'otherOctave').length,
  });
}

/** How many songs fit the latest range. It opens Songs. */
export function SongsCard() {
  const navigation = useNavigation();
  const songs = useSongs();
  const { voice } = useIntakeChoice();
  const summary = useMemo(() => summarizeSongs(songs, voice), [songs, voice]);
  return (
    <TouchableCard
      label={`${songsCardText.title}. ${summary}`}
      onPress={() => navigation.navigate('Drawer', { screen: 'Songs' })}
    >
      <IconRow
        icon="music"
        title={songsCardText.title}
        detail={summary}
        trailing={<Icon name="chevron-right" />}
      />
    </TouchableCard>
  );
}
