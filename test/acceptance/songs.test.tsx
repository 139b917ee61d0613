import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  buildIntakeDraft,
  buildIntakeDraftWithoutRange,
  buildSong,
} from '../../dev/sampleData/builders';
import { createSampleHistory } from '../../dev/sampleData/sampleHistory';
import { createSampleSongs } from '../../dev/sampleData/sampleSongs';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  type RenderAppOptions,
} from '../support/renderApp';
import { mockBackButton } from './backButton';
import { expectText } from './expectText';
import { launchAndSing } from './takeActions';

const A3_TO_C5 = buildIntakeDraft({
  lowestMidi: 57,
  highestMidi: 72,
  tessituraLowMidi: 61,
  tessituraHighMidi: 68,
});
const OLDER_A2_TO_A4 = buildIntakeDraft({ createdAt: '2025-04-01T10:00:00.000Z' });
const NEWER_WITHOUT_RANGE = buildIntakeDraftWithoutRange({ createdAt: '2025-06-01T10:00:00.000Z' });

function createSong(title: string, melodyLowMidi: number, melodyHighMidi: number) {
  return buildSong({ title, artist: null, originalKey: 'C major', melodyLowMidi, melodyHighMidi });
}

const SONG_OF_EACH_FIT = [
  createSong('Wide', 48, 84),
  createSong('Near', 60, 76),
  createSong('Low', 45, 57),
  createSong('High', 62, 74),
  createSong('Easy', 60, 69),
];

async function openSongs(options?: RenderAppOptions) {
  const app = await renderApp(options);
  await app.openDrawerItem('Songs');
  return app;
}

function pressRadio(name: string | RegExp) {
  return pressElement(screen.getByRole('radio', { name }));
}

function listSongTitles(): string[] {
  return screen
    .queryAllByHintText('Opens the song for editing')
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

async function search(query: string) {
  await pressButton('Search songs');
  fireEvent.changeText(screen.getByLabelText('Search songs'), query);
  await advanceTime();
}

test('check 9: a melody of C4–E5 and a range of A3–C5 show "−4"', async () => {
  await openSongs({ intakes: [A3_TO_C5] });
  await pressButton('Add a song');
  fireEvent.changeText(screen.getByLabelText('Title'), 'Tonight');
  fireEvent.changeText(screen.getByLabelText('Lowest note'), 'C4');
  fireEvent.changeText(screen.getByLabelText('Highest note'), 'E5');
  await pressButton(/^Original key/);
  await pressRadio('C major');
  await pressButton('Done');

  await pressButton('Save song');

  expectText('−4');
  expectText(/The lowest note is 1 semitone below your range/);
  expect(screen.queryByText(/Fits/)).toBeNull();
});

describe('My songs', () => {
  test('starts empty', async () => {
    await openSongs({ intakes: [A3_TO_C5] });

    expectText('Add a song you sing');
  });

  test('lists the best fit first', async () => {
    await openSongs({ intakes: [A3_TO_C5], songs: SONG_OF_EACH_FIT });

    expect(listSongTitles()).toEqual(['Easy', 'High', 'Low', 'Near', 'Wide']);
  });

  test('gives a screen reader the status and the advice of a row', async () => {
    await openSongs({ intakes: [A3_TO_C5], songs: [createSong('High', 62, 74)] });

    const name = /^High, C major, D4 to D5, −2, Fits if transposed by −2, to B flat major/;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('lists songs without a status before the first intake', async () => {
    await openSongs({ songs: [buildSong()] });

    expectText('No range yet');
    expect(screen.getByRole('button', { name: /^Happy Birthday.*C4 to C5$/ })).toBeOnTheScreen();
  });

  test('spells notes with flats when Settings says so', async () => {
    await openSongs({ songs: [createSong('Easy', 58, 70)], settings: { accidentals: 'flat' } });

    expectText('C major · B♭3 – B♭4');
  });

  test('renders only the first rows of 500', async () => {
    await openSongs({ intakes: [A3_TO_C5], songs: createSampleSongs(500) });

    expect(listSongTitles().length).toBeGreaterThan(0);
    expect(listSongTitles().length).toBeLessThan(50);
  });
});

describe('the intake', () => {
  test('is the latest with a range by default', async () => {
    await openSongs({ intakes: [NEWER_WITHOUT_RANGE, A3_TO_C5, OLDER_A2_TO_A4] });

    expectText('A3 – C5');
  });

  test('can be changed, which changes the status', async () => {
    await openSongs({ intakes: [A3_TO_C5, OLDER_A2_TO_A4], songs: [buildSong()] });
    expectText('Fits');

    await pressButton('Change intake');
    await pressRadio(/^A2 – A4/);

    expectText('−3');
  });

  test('is converted to the A4 of Settings first', async () => {
    await openSongs({ intakes: [{ ...A3_TO_C5, a4Hz: 415 }], songs: [buildSong()] });

    expectText('G♯3 – B4');
    expectText('−1');
  });

  test('is chosen from a list that renders only the first rows of 2,000', async () => {
    await openSongs({ intakes: createSampleHistory(2000) });

    await pressButton('Change intake');

    expect(screen.getAllByRole('radio', { name: / – / }).length).toBeLessThan(50);
  });

  test('becomes a new intake, even after a choice', async () => {
    const app = await openSongs({ intakes: [A3_TO_C5, OLDER_A2_TO_A4] });
    await pressButton('Change intake');
    await pressRadio(/^A2 – A4/);
    await app.openDrawerItem('Home');
    await pressButton('Start intake');
    await pressButton('Begin');
    await app.playTake();
    await pressButton('Save');

    await app.openDrawerItem('Songs');

    expectText('A2 – C5');
  });
});

describe('Find songs', () => {
  test('uses a result that is not saved yet', async () => {
    await launchAndSing({}, { intakes: [A3_TO_C5], songs: [buildSong()] });

    await pressButton('Find songs');

    expectText('A2 – C5');
    expectText('Fits');
  });

  test('says so when it replaces a result that has no range', async () => {
    await renderApp({ intakes: [NEWER_WITHOUT_RANGE, A3_TO_C5] });
    await pressButton(/Open the latest result/);

    await pressButton('Find songs');

    expectText('Songs are matched to the saved intake below instead.');
    expectText('A3 – C5');
  });

  test('leads back to the result when no intake has a range', async () => {
    await renderApp({ intakes: [NEWER_WITHOUT_RANGE] });
    await pressButton(/Open the latest result/);
    await pressButton('Find songs');

    await pressButton('Back to the result');

    expect(screen.getByRole('button', { name: 'Find songs' })).toBeOnTheScreen();
  });
});

describe('search', () => {
  const songs = [buildSong({ title: 'Déjà Vu' }), buildSong({ title: 'Silent Night' })];

  test('ignores letter case, spaces and accents', async () => {
    await openSongs({ songs });

    await search(' DEJAVU ');

    expect(listSongTitles()).toEqual(['Déjà Vu']);
  });

  test('without a match offers the whole list again', async () => {
    await openSongs({ songs });
    await search('nocturne');
    expectText('No song found');

    await pressButton('Clear search');

    expect(listSongTitles()).toEqual(['Déjà Vu', 'Silent Night']);
  });

  describe('on Android', () => {
    const pressBack = mockBackButton();

    test('the back button closes the search and stays on Songs', async () => {
      await openSongs({ songs });
      await search('night');

      await pressBack();

      expect(listSongTitles()).toEqual(['Déjà Vu', 'Silent Night']);
    });
  });
});

describe('Suggestions', () => {
  const ADD_SUSANNA = 'Add Oh! Susanna';

  async function openSuggestions(intake = OLDER_A2_TO_A4) {
    const app = await openSongs({ intakes: [intake] });
    await pressRadio('Suggestions');
    return app;
  }

  test('stores a song in the singer’s octave and key, where it fits', async () => {
    await openSuggestions();

    await pressButton(ADD_SUSANNA);
    await pressRadio('My songs');

    expectText('E♭ major · D♯3 – C4');
    expectText('Fits');
    expectText('Sing it as it is, in E♭ major.');
  });

  test('shows an added song as added', async () => {
    await openSuggestions();

    await pressButton(ADD_SUSANNA);

    expect(screen.getByLabelText('Oh! Susanna is in My songs')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: ADD_SUSANNA })).toBeNull();
  });

  test('adds one song for a double tap', async () => {
    await openSuggestions();
    const button = screen.getByRole('button', { name: ADD_SUSANNA });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await pressRadio('My songs');

    expect(listSongTitles()).toEqual(['Oh! Susanna']);
  });

  test('reports a failed write and offers the song again', async () => {
    const app = await openSuggestions();
    app.services.keyValueStore.failOnce('writeMany');

    await pressButton(ADD_SUSANNA);

    expectText('That could not be saved');
    expect(screen.getByRole('button', { name: ADD_SUSANNA })).toBeEnabled();
  });

  test('explains why a range of 5 semitones has none', async () => {
    await openSuggestions(buildIntakeDraft({ lowestMidi: 55, highestMidi: 60 }));

    expectText(/spans 5 semitones, and the narrowest song here needs 9/);
  });
});

describe('Home’s card', () => {
  const [wide, near, low, high, easy] = SONG_OF_EACH_FIT;

  test.each([
    ['2 of your 5 songs fit, and 1 more in another octave', SONG_OF_EACH_FIT],
    ['2 of your 3 songs fit your range', [easy, high, near]],
    ['1 of your 2 songs fits in another octave', [low, wide]],
    ['None of your 2 songs fits your range', [near, wide]],
    ['Your song fits your range', [easy]],
    ['Add your own, or pick from 20 suggestions', []],
  ])('reads "%s"', async (summary, songs) => {
    await renderApp({ intakes: [A3_TO_C5], songs });

    expectText(summary);
  });

  test('opens Songs', async () => {
    await renderApp({ intakes: [A3_TO_C5], songs: [easy] });

    await pressButton(/^Songs for your voice/);

    expect(listSongTitles()).toEqual(['Easy']);
  });
});
