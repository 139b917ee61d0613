import { useMemo } from 'react';
import { useSongs } from '../../model/hooks';
import type { NoteRange } from '../../music/notes';
import { fitSongs, type Voice } from '../../music/songAdvice';
import { suggestSongs } from '../../music/songSuggestions';
import type { Song, SongContent } from '../../records/types';
import { createSearchKey } from './songSearch';
import type { SongsTab } from './SongsToolbar';

export type SongItem =
  | { kind: 'song'; key: string; song: Song }
  | { kind: 'suggestion'; key: string; song: SongContent; range: NoteRange; isAdded: boolean };

function listMySongs(songs: Song[], voice: Voice | null): SongItem[] {
  const sortedSongs = voice ? fitSongs(songs, voice).map(({ song }) => song) : songs;
  return sortedSongs.map(song => ({ kind: 'song', key: song.id, song }));
}

/** A suggestion counts as added when one of `songs` has its title, in whichever key. */
function listSuggestions(songs: Song[], voice: Voice | null): SongItem[] {
  if (!voice) {
    return [];
  }
  const titleKeys = new Set(songs.map(song => createSearchKey(song.title)));
  return suggestSongs(voice).map(song => ({
    kind: 'suggestion',
    key: song.title,
    song,
    range: voice.range,
    isAdded: titleKeys.has(createSearchKey(song.title)),
  }));
}

/** The rows of `tab`, in display order. */
export function useSongItems(tab: SongsTab, voice: Voice | null): SongItem[] {
  const songs = useSongs();
  return useMemo(
    () => (tab === 'mySongs' ? listMySongs(songs, voice) : listSuggestions(songs, voice)),
    [tab, songs, voice],
  );
}
