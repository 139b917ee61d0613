import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorFault } from '../../dev/fakeApi/createFakeApi';
import { buildIntakeDraft, buildSong } from '../../dev/sampleData/builders';
import { advanceTime, pressButton, type RenderedApp } from '../support/renderApp';
import {
  countRequests,
  EMAIL,
  enterCode,
  openEmailStep,
  sendCode,
  setConnected,
} from './accountSteps';
import { expectText } from './expectText';

let app: RenderedApp;

beforeEach(async () => {
  app = await openEmailStep({
    intakes: [buildIntakeDraft()],
    songs: [buildSong({ title: 'Danny Boy' })],
  });
});

async function signIn() {
  await sendCode();
  await enterCode(app);
}

test('the records upload, and the last sync time shows', async () => {
  await signIn();

  expectText(EMAIL);
  expectText(/^Today, \d\d:\d\d$/);
  expect(app.api.server.listRows(EMAIL, 'intakes')).toHaveLength(1);
});

test('a failed sync shows the pending count until Sync now succeeds', async () => {
  app.api.addFault(createErrorFault(500, 'internal_error'), { route: 'PUT' });
  await signIn();
  expectText('Sync did not finish');
  expectText('2 changes');

  app.api.clearFaults();
  await pressButton('Sync now');

  expectText('Up to date');
  expectText('Nothing');
});

test('check 10: an intake saved offline waits, then syncs on reconnection', async () => {
  await signIn();
  await setConnected(app, false);
  await app.openDrawerItem('Home');
  await pressButton('Start intake');
  await pressButton('Begin');
  await app.playTake();
  await pressButton('Save');
  await app.openDrawerItem('Account');
  expectText('You’re offline');
  expectText('1 change');

  await setConnected(app, true);

  expectText('Up to date');
  // The fake, like the server, refuses any field outside the data model.
  expect(app.api.server.listRows(EMAIL, 'intakes')).toHaveLength(2);
});

test('a refused row is named', async () => {
  app.api.addFault(createErrorFault(422, 'row_limit_exceeded'), { route: 'PUT /songs' });
  await signIn();

  expectText('1 record not synced');
  expectText('Song · Danny Boy');
});

test('a double tap on Download my data shares one archive', async () => {
  await signIn();
  const button = screen.getByRole('button', { name: 'Download my data' });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime();

  expect(app.services.fileExporter.sharedFiles).toMatchObject([{ name: 'ambitus-data.zip' }]);
});

test('a failed download gives a toast', async () => {
  await signIn();
  app.api.addFault(createErrorFault(503, 'service_unavailable'), { route: 'POST /exports' });
  await pressButton('Download my data');

  expectText('Could not download your data');
});

test('signing out names the pending changes and keeps the records', async () => {
  app.api.addFault({ type: 'networkError' }, { route: 'PUT' });
  await signIn();
  await pressButton('Sign out');
  expectText(/^2 changes will wait on this phone/);

  await pressButton('Yes, sign out');
  await advanceTime();

  expectText('Your history, on every device');
  await app.openDrawerItem('Home');
  expect(screen.getByRole('button', { name: 'Start intake' })).toBeOnTheScreen();
});

test('cancelling the deletion keeps the account', async () => {
  await signIn();
  await pressButton('Delete account');
  await pressButton('Cancel');
  await advanceTime();

  expect(countRequests(app, '/account')).toBe(0);
});

test("deleting the account erases the server's rows", async () => {
  await signIn();
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await advanceTime();

  expectText('Account deleted');
  expect(app.api.server.listRows(EMAIL, 'intakes')).toEqual([]);
});

test('a failed deletion gives a toast and stays signed in', async () => {
  await signIn();
  await setConnected(app, false);
  await pressButton('Delete account');
  await pressButton('Delete my account');
  await advanceTime();

  expectText('Could not delete your account');
  expectText(EMAIL);
});

describe('after a 401', () => {
  beforeEach(async () => {
    await signIn();
    await app.openDrawerItem('Home');
    app.api.server.revokeSessions();
    await advanceTime();
  });

  test('a toast says so on any screen', () => {
    expectText('You were signed out');
  });

  test('Account explains it until it is dismissed', async () => {
    await app.restart();
    await app.openDrawerItem('Account');
    expectText(/^The session for singer@example.com ended/);

    await pressButton('Dismiss');

    expect(screen.queryByText(/^The session for/)).toBeNull();
  });

  test('the address is filled in for the next sign-in', async () => {
    await app.openDrawerItem('Account');
    await pressButton('Sign in with email');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });
});
