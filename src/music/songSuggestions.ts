import { parseKey, serializeKey, transposeKey } from './keys';
import { findCenteredShift, getMelodyRange, type Voice } from './songAdvice';
import { countSpareSemitones } from './songFit';
import { STARTER_SONGS, type StarterSong } from './starterSongs';

function centerSong(song: StarterSong, voice: Voice): StarterSong {
  const shift = findCenteredShift(getMelodyRange(song), voice);
  return {
    ...song,
    originalKey: serializeKey(transposeKey(parseKey(song.originalKey), shift)),
    melodyLowMidi: song.melodyLowMidi + shift,
    melodyHighMidi: song.melodyHighMidi + shift,
  };
}

/** The semitones from `voice.centerMidi` to the melody note that is furthest from it. */
function getMaxDistance(song: StarterSong, { centerMidi }: Voice): number {
  return Math.max(song.melodyHighMidi - centerMidi, centerMidi - song.melodyLowMidi);
}

/**
 * The starter songs that fit `voice`, most comfortable first. Each is already transposed to the
 * singer's octave and key, so it has the status `fits` when stored as it is.
 */
export function suggestSongs(voice: Voice): StarterSong[] {
  return STARTER_SONGS.filter(song => countSpareSemitones(getMelodyRange(song), voice.range) >= 0)
    .map(song => centerSong(song, voice))
    .sort((a, b) => getMaxDistance(a, voice) - getMaxDistance(b, voice));
}
