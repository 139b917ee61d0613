export interface StarterSong {
  title: string;
  artist: string;
  originalKey: string;
  melodyLowMidi: number;
  melodyHighMidi: number;
}

type StarterRow = [title: string, artist: string, key: string, lowMidi: number, highMidi: number];

/** Each key and melody range is that of a notated source. docs/songs.md credits them. */
const STARTER_ROWS: StarterRow[] = [
  ['Happy Birthday to You', 'Mildred and Patty Hill', 'F major', 60, 72],
  ['Twinkle, Twinkle, Little Star', 'Traditional', 'C major', 60, 69],
  ['Scarborough Fair', 'Traditional', 'D minor', 60, 74],
  ['Amazing Grace', 'John Newton', 'G major', 62, 74],
  ['Silent Night', 'Franz Gruber', 'Bb major', 58, 75],
  ['Joy to the World', 'Lowell Mason', 'D major', 62, 74],
  ['Ode to Joy', 'Ludwig van Beethoven', 'G major', 62, 74],
  ['O Come, All Ye Faithful', 'John Francis Wade', 'G major', 62, 74],
  ['Greensleeves', 'Traditional', 'E minor', 59, 74],
  ['Auld Lang Syne', 'Traditional', 'G major', 62, 76],
  ['Danny Boy', 'Traditional', 'C major', 57, 76],
  ['Molly Malone', 'Traditional', 'G major', 62, 74],
  ['The Star-Spangled Banner', 'John Stafford Smith', 'Bb major', 58, 77],
  ['Brahms’ Lullaby', 'Johannes Brahms', 'C major', 60, 72],
  ['Santa Lucia', 'Traditional', 'Db major', 63, 77],
  ['Shenandoah', 'Traditional', 'D major', 57, 74],
  ['Loch Lomond', 'Traditional', 'F major', 60, 74],
  ['Oh! Susanna', 'Stephen Foster', 'G major', 67, 76],
  ['God Save the King', 'Traditional', 'G major', 66, 76],
  ['Battle Hymn of the Republic', 'Traditional', 'Bb major', 62, 74],
  ['Jingle Bells', 'James Lord Pierpont', 'Ab major', 63, 77],
  ['O Christmas Tree', 'Traditional', 'G major', 62, 76],
  ['We Wish You a Merry Christmas', 'Traditional', 'Ab major', 63, 75],
  ['Deck the Halls', 'Traditional', 'F major', 64, 77],
];

export const STARTER_SONGS: StarterSong[] = STARTER_ROWS.map(
  ([title, artist, originalKey, melodyLowMidi, melodyHighMidi]) => ({
    title,
    artist,
    originalKey,
    melodyLowMidi,
    melodyHighMidi,
  }),
);
