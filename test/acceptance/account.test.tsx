import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorFault } from '../../dev/fakeApi/createFakeApi';
import { buildIntakeDraft, buildSong } from '../../dev/sampleData/builders';
import {
  advanceTime,
  pressButton,
  renderApp,
  type RenderAppOptions,
  type RenderedApp,
} from '../support/renderApp';

const EMAIL = 'singer@example.com';

let app: RenderedApp;

async function openEmailStep(options?: RenderAppOptions) {
  app = await renderApp(options);
  await app.openDrawerItem('Account');
  await pressButton('Sign in with email');
}

async function sendCode(email = EMAIL) {
  fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Send code');
}

async function enterCode(code = app.api.server.getLastCode()) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
  await advanceTime();
}

async function signIn() {
  await sendCode();
  await enterCode();
}

async function setConnected(isConnected: boolean) {
  act(() => app.services.connectivity.setConnected(isConnected));
  await advanceTime();
}

function countRequests(path: string): number {
  return app.api.requests.filter(request => request.path === path).length;
}

function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

test('signed out, Account says what syncs and makes no request', async () => {
  app = await renderApp();
  await app.openDrawerItem('Account');

  expectText(/keys and tags/);
  expectText(/^Titles/);
  expectText('Never your voice');
  expect(app.api.requests).toEqual([]);
});

describe('the email step', () => {
  beforeEach(() => openEmailStep());

  test.each([
    [' ', 'Enter your email address.'],
    ['singer@example', 'Enter an address like you@example.com.'],
  ])('"%s" gets an error beside the field and no request', async (email, message) => {
    await sendCode(email);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(app.api.requests).toEqual([]);
  });

  test('letter case and spaces are ignored', async () => {
    await sendCode(' Singer@Example.com ');

    expectText(`We sent a code to ${EMAIL}`);
  });

  test('a double tap and the return key send one mail', async () => {
    const input = screen.getByLabelText('Email address');
    const button = screen.getByRole('button', { name: 'Send code' });
    fireEvent.changeText(input, EMAIL);
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
      fireEvent(input, 'submitEditing');
    });
    await advanceTime();

    expect(countRequests('/auth/request')).toBe(1);
  });

  test('an unreachable server gives a toast and keeps the address', async () => {
    await setConnected(false);
    await sendCode();

    expectText(/could not be reached/);
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  test('a rate limit says how long to wait', async () => {
    const response = {
      status: 429,
      body: { code: 'rate_limited' },
      headers: { 'retry-after': '130' },
    };
    app.api.addFault({ type: 'response', response });
    await sendCode();

    expectText('Too many tries. Try again in 3 minutes.');
  });
});

describe('the code step', () => {
  beforeEach(async () => {
    await openEmailStep();
    await sendCode();
  });

  test('a pasted code with spaces signs in without a tap', async () => {
    const code = app.api.server.getLastCode();
    await enterCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expectText('Up to date');
  });

  test('a tap while the code is being checked sends no second request', async () => {
    app.api.addFault({ type: 'delay', delayMs: 2_000 }, { route: 'POST /auth/verify' });
    await enterCode();
    await pressButton('Signing in…');
    await advanceTime(2_000);

    expect(countRequests('/auth/verify')).toBe(1);
    expectText('Up to date');
  });

  test('an incomplete code is not sent', async () => {
    await enterCode('123');
    await pressButton('Sign in');

    expectText('Enter all six digits.');
    expect(countRequests('/auth/verify')).toBe(0);
  });

  test('a wrong code gives an error and a toast, and the right one still works', async () => {
    await enterCode(app.api.server.getLastCode() === '000000' ? '000001' : '000000');
    expectText(/That code is not right/);
    expectText('Could not sign you in');

    await enterCode();

    expectText('Up to date');
  });

  test('an expired code is named, and a new one works', async () => {
    jest.setSystemTime(Date.now() + 10 * 60_000);
    await enterCode();
    expectText(/That code has expired/);
    await advanceTime(1_000);

    await pressButton('Send a new code');
    await enterCode();

    expectText('Up to date');
  });

  test('a new code can be requested every 30 s', async () => {
    const getTimerButton = () => screen.getByRole('button', { name: /New code in \d+ s/ });
    await advanceTime(28_000);
    expect(getTimerButton()).toBeDisabled();

    await advanceTime(2_000);
    await pressButton('Send a new code');

    expect(countRequests('/auth/request')).toBe(2);
    expect(getTimerButton()).toBeDisabled();
  });

  test('a sign-in slower than 10 s gives a toast and stays anonymous', async () => {
    app.api.addFault({ type: 'delay', delayMs: 11_000 });
    await enterCode();
    await advanceTime(11_000);

    expectText(/took too long/);
    expect(app.services.tokenStore.token).toBeNull();
  });

  test('Use another email returns to the typed address', async () => {
    await pressButton('Use another email');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });
});

describe('signed in', () => {
  beforeEach(() =>
    openEmailStep({ intakes: [buildIntakeDraft()], songs: [buildSong({ title: 'Danny Boy' })] }),
  );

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
    await setConnected(false);
    await app.openDrawerItem('Home');
    await pressButton('Start intake');
    await pressButton('Begin');
    await app.playTake();
    await pressButton('Save');
    await app.openDrawerItem('Account');
    expectText('You’re offline');
    expectText('1 change');

    await setConnected(true);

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

    expect(countRequests('/account')).toBe(0);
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
    await setConnected(false);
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
});
