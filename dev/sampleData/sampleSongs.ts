import { parseKey, serializeKey, transposeKey } from '../../src/music/keys';
import type { SongContent } from '../../src/records/types';
import { buildSong } from './builders';

const MELODIES = [
  buildSong({
    title: 'Scarborough Fair',
    artist: 'Traditional',
    originalKey: 'D minor',
    melodyHighMidi: 74,
  }),
  buildSong(),
  buildSong({
    title: 'Twinkle, Twinkle, Little Star',
    artist: null,
    originalKey: 'C major',
    melodyHighMidi: 69,
  }),
  buildSong({
    title: 'Amazing Grace',
    artist: 'John Newton',
    originalKey: 'G major',
    melodyLowMidi: 62,
    melodyHighMidi: 74,
  }),
  buildSong({
    title: 'Silent Night',
    artist: 'Franz Gruber',
    originalKey: 'C major',
    melodyHighMidi: 77,
  }),
  buildSong({
    title: 'The Star-Spangled Banner',
    artist: 'John Stafford Smith',
    originalKey: 'Bb major',
    melodyLowMidi: 58,
    melodyHighMidi: 77,
  }),
];

/** Semitones, chosen so that a baritone meets songs that fit, need a shift and are out of range. */
const TRANSPOSITIONS = [-12, 0, -17, -7, 0, -12, -5];

/** `count` songs with distinct titles. */
export function createSampleSongs(count: number): SongContent[] {
  return Array.from({ length: count }, (_, index) => {
    const melody = MELODIES[index % MELODIES.length];
    const version = Math.floor(index / MELODIES.length) + 1;
    const semitones = TRANSPOSITIONS[index % TRANSPOSITIONS.length];
    return {
      title: version === 1 ? melody.title : `${melody.title} (version ${version})`,
      artist: melody.artist,
      originalKey: serializeKey(transposeKey(parseKey(melody.originalKey), semitones)),
      melodyLowMidi: melody.melodyLowMidi + semitones,
      melodyHighMidi: melody.melodyHighMidi + semitones,
    };
  });
}
