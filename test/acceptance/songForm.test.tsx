import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createErrorFault, createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { buildSong } from '../../dev/sampleData/builders';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../support/renderApp';
import { closeDevices, EMAIL, launchDevice, type TestDevice } from '../sync/testDevice';
import { enterCode, sendCode } from './accountSteps';
import { expectText } from './expectText';

const SONG = buildSong({ title: 'Tonight', artist: 'Traditional' });

let app: RenderedApp;

async function openNewSong(options?: RenderAppOptions) {
  app = await renderApp(options);
  await app.openDrawerItem('Songs');
  await pressButton('New song');
}

async function openStoredSong() {
  await app.openDrawerItem('Songs');
  await pressButton(/^Tonight/);
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

function pressRadio(name: string) {
  return pressElement(screen.getByLabelText(name));
}

async function fillForm() {
  await typeText('Title', 'Tonight');
  await typeText('Lowest note', 'C4');
  await typeText('Highest note', 'E5');
  await pressButton(/^Original key/);
  await pressRadio('C major');
  await pressButton('Done');
}

function expectValue(label: string, value: string) {
  expect(screen.getByLabelText(label)).toHaveDisplayValue(value);
}

function listErrors(): string[] {
  return screen.queryAllByRole('alert').map(alert => alert.children.join(''));
}

describe('a new song', () => {
  beforeEach(() => openNewSong());

  test('is stored with its typed notes, and survives a restart', async () => {
    await fillForm();
    await typeText('Lowest note', 'bb3');
    await typeText('Highest note', ' c5 ');
    await pressButton('Save song');

    await app.restart();
    await app.openDrawerItem('Songs');

    expectText('C major · A♯3 – C5');
  });

  test('takes its lowest and then its highest note from the piano', async () => {
    await pressRadio('A sharp 3');
    await pressRadio('E5');

    expectValue('Lowest note', 'A♯3');
    expectValue('Highest note', 'E5');
  });

  test('keeps the key note when the mode changes', async () => {
    await pressButton(/^Original key/);
    await pressRadio('F sharp major');
    await pressRadio('Minor');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Original key: F sharp minor' })).toBeOnTheScreen();
  });

  test('shows an error for each missing field', async () => {
    await pressButton('Save song');

    expect(listErrors()).toEqual([
      'Enter the song’s title.',
      'Choose the key that the song is in.',
      'Type a note, or tap its key.',
      'Type a note, or tap its key.',
    ]);
  });

  test('announces a missing key to a screen reader', async () => {
    await typeText('Title', 'Tonight');
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressButton('Save song');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Choose the key that the song is in.',
    );
  });

  test('opens the key picker when the key is the first field to correct', async () => {
    await typeText('Title', 'Tonight');

    await pressButton('Save song');

    expect(screen.getByLabelText('C major')).toBeOnTheScreen();
  });

  test.each([
    ['Title', '   ', 'Enter the song’s title.'],
    ['Title', 'a'.repeat(81), 'Use at most 80 characters. This has 81.'],
    ['Artist (optional)', 'a'.repeat(81), 'Use at most 80 characters. This has 81.'],
    ['Lowest note', 'H3', 'Start with a letter from A to G.'],
    ['Lowest note', 'F5', 'This is below the lowest note.'],
  ])('refuses the %s "%s"', async (label, text, message) => {
    await fillForm();
    await typeText(label, text);

    await pressButton('Save song');

    expect(listErrors()).toEqual([message]);
  });

  test('accepts a title of 80 emoji', async () => {
    await fillForm();
    await typeText('Title', '🎵'.repeat(80));

    await pressButton('Save song');

    expectText('🎵'.repeat(80));
  });

  test('clears the error for the order of the notes when the lowest is corrected', async () => {
    await typeText('Highest note', 'C4');
    await typeText('Lowest note', 'D4');
    expect(listErrors()).toEqual(['This is below the lowest note.']);

    await typeText('Lowest note', 'D3');

    expect(listErrors()).toEqual([]);
  });

  test('is stored once for a double tap on Save', async () => {
    await fillForm();
    const button = screen.getByRole('button', { name: 'Save song' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(screen.getAllByText('Tonight')).toHaveLength(1);
  });

  test('can be saved again after a failed write', async () => {
    await fillForm();
    app.services.keyValueStore.failOnce('writeMany');
    await pressButton('Save song');
    expectText('The song could not be saved');

    await pressButton('Save song');

    expectText('C major · C4 – E5');
  });

  test('closes without a question when nothing was entered', async () => {
    await pressButton('Back');

    expectText('Add a song you sing');
  });

  test('keeps typed text when the singer declines to discard it', async () => {
    await typeText('Title', 'Tonight');
    await pressButton('Back');

    await pressButton('Keep editing');

    expectValue('Title', 'Tonight');
  });

  test('is discarded after a question', async () => {
    await pressRadio('C4');
    await pressButton('Back');

    await pressButton('Discard');

    expectText('Add a song you sing');
  });
});

describe('a stored song', () => {
  beforeEach(async () => {
    app = await renderApp({ songs: [SONG] });
    await openStoredSong();
  });

  test('shows its edit in the list', async () => {
    await pressRadio('Set highest');
    await pressRadio('D5');

    await pressButton('Save song');

    expectText('F major · C4 – D5');
  });

  test('is deleted after a confirmation, also with unsaved changes', async () => {
    await typeText('Title', 'Tomorrow');
    await pressButton('Delete song');

    await pressButton('Delete');

    expectText('Add a song you sing');
  });

  test('is not reported as deleted on another device while it is being deleted', async () => {
    app.services.keyValueStore.suspend('removeMany');
    await pressButton('Delete song');

    await pressButton('Delete');

    expect(screen.queryByText('Deleted on another device')).toBeNull();
  });

  test('stays when the deletion is cancelled', async () => {
    await pressButton('Delete song');
    await pressButton('Cancel');

    await pressButton('Back');

    expectText('Tonight');
  });

  test('stays open when the deletion fails', async () => {
    app.services.keyValueStore.failAlways('writeMany');
    app.services.keyValueStore.failAlways('removeMany');
    await pressButton('Delete song');

    await pressButton('Delete');

    expectText('The song could not be deleted');
    expectValue('Title', 'Tonight');
  });
});

describe('signed in', () => {
  async function signIn() {
    await app.openDrawerItem('Account');
    await pressButton('Sign in with email');
    await sendCode(EMAIL);
    await enterCode(app);
  }

  /** Runs `change` on a second device of the account, and lets both devices sync. */
  async function changeOnOtherDevice(
    change: (device: TestDevice, songId: string) => Promise<void>,
  ) {
    const { server } = app.api;
    const device = await launchDevice({
      transport: createFakeApi(server).transport,
      readCode: async () => server.getLastCode()!,
    });
    await act(() => device.signIn());
    await advanceTime();
    await act(() => change(device, device.getSongs()[0].id));
    await advanceTime(5000);
  }

  beforeEach(async () => {
    app = await renderApp({ songs: [SONG] });
  });
  afterEach(closeDevices);

  test('a song that the server refused is shown as not synced', async () => {
    app.api.addFault(createErrorFault(422, 'invalid_request'), { route: 'PUT /songs' });
    await signIn();

    await app.openDrawerItem('Songs');

    expectText(/^Not synced/);
  });

  describe('with a changed title in the form', () => {
    const editArtist = (device: TestDevice, id: string) =>
      device.records.updateSong(id, { ...SONG, artist: 'Anonymous' });

    beforeEach(async () => {
      await signIn();
      await openStoredSong();
      await typeText('Title', 'Tomorrow');
    });

    test('a song that another device deletes can be saved again', async () => {
      await changeOnOtherDevice((device, id) => device.records.deleteSong(id));
      expectText('Deleted on another device');

      await pressButton('Save song');

      expect(screen.getByRole('button', { name: /^Tomorrow, Traditional/ })).toBeOnTheScreen();
    });

    test('an edit from another device changes only the other fields', async () => {
      await changeOnOtherDevice(editArtist);

      expectValue('Title', 'Tomorrow');
      expectValue('Artist (optional)', 'Anonymous');
    });

    test('leaving still asks after an edit from another device', async () => {
      await changeOnOtherDevice(editArtist);

      await pressButton('Back');

      expectText('Discard your changes?');
    });
  });
});
