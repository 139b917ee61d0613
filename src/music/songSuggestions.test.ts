import fc from 'fast-check';
import { parseKey } from './keys';
import { createVoice, fitSong } from './songAdvice';
import { suggestSongs } from './songSuggestions';
import { STARTER_SONGS } from './starterSongs';

const BASS = createVoice({ lowMidi: 40, highMidi: 64 }, { lowMidi: 45, highMidi: 55 });
const SOPRANO = createVoice({ lowMidi: 60, highMidi: 84 }, { lowMidi: 67, highMidi: 77 });

const anyVoice = fc
  .record({
    lowMidi: fc.double({ min: 33, max: 66, noNaN: true }),
    width: fc.integer({ min: 5, max: 30 }),
    centerMidi: fc.double({ min: 33, max: 96, noNaN: true }),
  })
  .map(({ lowMidi, width, centerMidi }) =>
    createVoice(
      { lowMidi, highMidi: lowMidi + width },
      { lowMidi: centerMidi - 3, highMidi: centerMidi + 4 },
    ),
  );

test.each([
  ['bass', BASS, { originalKey: 'C# major', melodyLowMidi: 44, melodyHighMidi: 56 }],
  ['soprano', SOPRANO, { originalKey: 'B major', melodyLowMidi: 66, melodyHighMidi: 78 }],
])('a %s gets Happy Birthday centred on the tessitura', (_, voice, expectedPlacement) => {
  const song = suggestSongs(voice).find(({ title }) => title === 'Happy Birthday to You');

  expect(song).toMatchObject(expectedPlacement);
});

test('a bass is offered every starter song', () => {
  expect(suggestSongs(BASS)).toHaveLength(STARTER_SONGS.length);
});

test('the song that stays nearest the tessitura is first, and the furthest is last', () => {
  const titles = suggestSongs(BASS).map(song => song.title);

  expect(titles[0]).toBe('Twinkle, Twinkle, Little Star');
  expect(titles.at(-1)).toBe('The Star-Spangled Banner');
});

test('a range of 5 semitones has no suggestion', () => {
  expect(suggestSongs(createVoice({ lowMidi: 57, highMidi: 62 }, null))).toEqual([]);
});

test('a stored suggestion fits as it is, with no easier key', () => {
  fc.assert(
    fc.property(anyVoice, voice => {
      for (const song of suggestSongs(voice)) {
        expect(fitSong(song, voice)).toMatchObject({
          fit: { status: 'fits' },
          advice: { kind: 'comfortable' },
        });
      }
    }),
  );
});

test('the key of a suggestion moves with its melody', () => {
  const getLowestDegree = (song: { originalKey: string; melodyLowMidi: number }) =>
    (song.melodyLowMidi - parseKey(song.originalKey).tonic) % 12;
  fc.assert(
    fc.property(anyVoice, voice => {
      for (const song of suggestSongs(voice)) {
        const source = STARTER_SONGS.find(({ title }) => title === song.title)!;

        expect(getLowestDegree(song)).toBe(getLowestDegree(source));
      }
    }),
  );
});
