import { createSongMatcher } from './songSearch';

test.each([
  ['HAPPY', 'Happy Birthday to You'],
  ['  happy   birthday ', 'Happy Birthday to You'],
  ['happybirthday', 'Happy Birthday to You'],
  ['deja vu', 'Déjà Vu'],
  ['déjà', 'Deja Vu'],
  ['sorens', 'Søren’s Song'],
  ['ЕЛОЧКА', 'В лесу родилась ёлочка'],
  ['さくら', 'さくら さくら'],
  ['piaf rose', 'La Vie en rose'],
  ['', 'La Vie en rose'],
])('"%s" finds "%s" by Édith Piaf', (query, title) => {
  expect(createSongMatcher(query)({ title, artist: 'Édith Piaf' })).toBe(true);
});

test.each(['night day', 'null', '[a-z]'])('"%s" does not find Silent Night', query => {
  expect(createSongMatcher(query)({ title: 'Silent Night', artist: null })).toBe(false);
});
