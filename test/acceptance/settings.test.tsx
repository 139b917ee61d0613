import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildIntakeDraft, buildSong } from '../../dev/sampleData/builders';
import { version } from '../../package.json';
import { historyText } from '../../src/i18n/history';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../support/renderApp';
import { enterCode, sendCode } from './accountSteps';
import { expectText } from './expectText';

const RECORDS = {
  intakes: [buildIntakeDraft(), buildIntakeDraft(), buildIntakeDraft()],
  songs: [buildSong()],
};

let app: RenderedApp;

async function openSettings(options?: RenderAppOptions) {
  app = await renderApp(options);
  await app.openDrawerItem('Settings');
}

async function typePitch(text: string) {
  await pressButton(/^Reference pitch:/);
  fireEvent.changeText(screen.getByLabelText('A4 in Hz'), text);
  await pressButton('Set pitch');
}

async function typeDeleteWord(text: string) {
  await pressButton('Delete all records');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), text);
}

describe('the reference pitch', () => {
  test('counts each of three quick taps', async () => {
    await openSettings();
    const button = screen.getByRole('button', { name: 'Raise the reference pitch' });

    await act(async () => [1, 2, 3].forEach(() => fireEvent.press(button)));
    await advanceTime();

    expectText('443 Hz');
  });

  test.each([
    [416, 'Lower the reference pitch', '415 Hz'],
    [465, 'Raise the reference pitch', '466 Hz'],
  ])('stops one step from %i Hz', async (a4Hz, name, expectedText) => {
    await openSettings({ settings: { a4Hz } });
    const button = screen.getByRole('button', { name });

    await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
    await advanceTime();

    expectText(expectedText);
    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('keeps a typed value across a restart', async () => {
    await openSettings();
    await typePitch(' 432 hz');

    await app.restart();
    await app.openDrawerItem('Settings');

    expectText('432 Hz');
  });

  test('gives a message beside a value that is out of range', async () => {
    await openSettings();

    await typePitch('480');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a pitch from 415 to 466 Hz.');
  });

  test('keeps the typed value in the dialog when the write fails', async () => {
    await openSettings();
    app.services.keyValueStore.failOnce('writeMany');

    await typePitch('432');

    expect(screen.getByRole('alert')).toHaveTextContent(/^That could not be saved/);
    expect(screen.getByLabelText('A4 in Hz')).toHaveDisplayValue('432');
  });

  test('goes back to 440 Hz with one tap', async () => {
    await openSettings({ settings: { a4Hz: 415 } });

    await pressButton('Back to 440 Hz');

    expectText('440 Hz');
  });
});

test('Flats renames the notes on other screens', async () => {
  await openSettings({ intakes: [buildIntakeDraft({ lowestMidi: 46 })] });

  await pressElement(screen.getByRole('radio', { name: 'Flats' }));
  await app.openDrawerItem('Home');

  expect(screen.getByRole('button', { name: /B flat 2 to A4/ })).toBeOnTheScreen();
});

describe('haptics', () => {
  const pressSwitch = () => pressElement(screen.getByRole('switch', { name: 'Haptics' }));

  test('turned off, a take gives no tap', async () => {
    await openSettings();
    await pressSwitch();

    await app.openDrawerItem('Home');
    await pressButton('Start');
    await pressButton('Begin');
    await app.playTake({ until: { step: 'vowel', timeS: 1 } });

    expect(app.services.haptics.tapCount).toBe(0);
  });

  test('turned on, the switch gives a sample tap', async () => {
    await openSettings({ settings: { haptics: false } });

    await pressSwitch();

    expect(app.services.haptics.tapCount).toBe(1);
  });

  test('a failed write is reported and leaves the switch as it was', async () => {
    await openSettings();
    app.services.keyValueStore.failOnce('writeMany');

    await pressSwitch();

    expectText('That could not be saved');
    expect(screen.getByRole('switch', { name: 'Haptics' })).toBeChecked();
  });
});

describe('Delete all', () => {
  beforeEach(() => openSettings(RECORDS));

  test('check 11, on the device: History and Songs are empty, also after a restart', async () => {
    expectText('3 intakes · 1 song');
    await typeDeleteWord('DELETE');
    await pressButton('Delete all');
    expectText('0 intakes · 0 songs');

    await app.restart();

    await app.openDrawerItem('History');
    expectText(historyText.emptyTitle);
    await app.openDrawerItem('Songs');
    expectText('Add a song you sing');
  });

  test('cannot be confirmed with another word', async () => {
    await typeDeleteWord('yes');

    expect(screen.getByRole('button', { name: 'Delete all' })).toBeDisabled();
    expect(screen.getByRole('alert')).toHaveTextContent('That is not the word DELETE.');
  });

  test('deletes nothing on Cancel, and asks for the word again', async () => {
    await typeDeleteWord('DELETE');
    await pressButton('Cancel');
    expectText('3 intakes · 1 song');

    await pressButton('Delete all records');

    expect(screen.getByRole('button', { name: 'Delete all' })).toBeDisabled();
  });

  test('reports a failure and keeps the records', async () => {
    app.services.files.failOnce('remove');
    await typeDeleteWord(' delete ');

    await pressButton('Delete all');
    await advanceTime();

    expectText('Your records were not deleted');
    expectText('3 intakes · 1 song');
  });

  test('signed out, says that an account’s copies remain', async () => {
    await pressButton('Delete all records');

    expectText(/any copies in an account remain/);
  });

  test('signed in, says that the account’s copies are deleted', async () => {
    await app.openDrawerItem('Account');
    await pressButton('Sign in with email');
    await sendCode('singer@example.com');
    await enterCode(app);
    await app.openDrawerItem('Settings');

    await pressButton('Delete all records');

    expectText(/your account \(singer@example.com\).* are deleted too/);
  });
});

describe('About', () => {
  beforeEach(() => openSettings());

  test('shows the version, what stays on the phone and the practice-tool notice', () => {
    expectText(version);
    expectText(/never uploaded/);
    expectText(/^A practice tool, not a medical device/);
  });

  test.each([
    ['Inter', /^Copyright 2020 The Inter Project Authors/],
    ['DejaVu Sans', /^Copyright \(c\) 2006 by Tavmjong Bah/],
    ['Lucide', /^ISC License$/],
  ])('opens the licence of %s', async (name, expectedText) => {
    await pressButton(`${name} licence`);

    expectText(expectedText);
  });
});
