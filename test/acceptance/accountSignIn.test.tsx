import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, pressButton, renderApp, type RenderedApp } from '../support/renderApp';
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

test('signed out, Account says what syncs and makes no request', async () => {
  app = await renderApp();
  await app.openDrawerItem('Account');

  expectText(/keys and tags/);
  expectText(/^Titles/);
  expectText('Never your voice');
  expect(app.api.requests).toEqual([]);
});

describe('the email step', () => {
  beforeEach(async () => {
    app = await openEmailStep();
  });

  test.each([
    [' ', 'Enter your email address.'],
    ['singer@example', 'Enter an address like singer@example.com.'],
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

    expect(countRequests(app, '/auth/request')).toBe(1);
  });

  test('an unreachable server gives a toast and keeps the address', async () => {
    await setConnected(app, false);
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
    app = await openEmailStep();
    await sendCode();
  });

  test('a pasted code with spaces signs in without a tap', async () => {
    const code = app.api.server.getLastCode();
    await enterCode(app, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expectText('Up to date');
  });

  test('a tap while the code is being checked sends no second request', async () => {
    app.api.addFault({ type: 'delay', delayMs: 2_000 }, { route: 'POST /auth/verify' });
    await enterCode(app);
    await pressButton('Signing in…');
    await advanceTime(2_000);

    expect(countRequests(app, '/auth/verify')).toBe(1);
    expectText('Up to date');
  });

  test('an incomplete code is not sent', async () => {
    await enterCode(app, '123');
    await pressButton('Sign in');

    expectText('Enter all six digits.');
    expect(countRequests(app, '/auth/verify')).toBe(0);
  });

  test('a wrong code gives an error and a toast, and the right one still works', async () => {
    await enterCode(app, app.api.server.getLastCode() === '000000' ? '000001' : '000000');
    expectText(/That code is not right/);
    expectText('Could not sign you in');

    await enterCode(app);

    expectText('Up to date');
  });

  test('an expired code is named, and a new one works', async () => {
    jest.setSystemTime(Date.now() + 10 * 60_000);
    await enterCode(app);
    expectText(/That code has expired/);
    await advanceTime(1_000);

    await pressButton('Send a new code');
    await enterCode(app);

    expectText('Up to date');
  });

  test('a new code can be requested every 30 s', async () => {
    await advanceTime(28_000);
    expectText('New code in 2 s');
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    await advanceTime(2_000);
    await pressButton('Send a new code');

    expect(countRequests(app, '/auth/request')).toBe(2);
    expectText('New code in 30 s');
  });

  test('a sign-in slower than 10 s gives a toast and stays anonymous', async () => {
    app.api.addFault({ type: 'delay', delayMs: 11_000 });
    await enterCode(app);
    await advanceTime(11_000);

    expectText(/took too long/);
    expect(app.services.tokenStore.token).toBeNull();
  });

  test('Use another email returns to the typed address', async () => {
    await pressButton('Use another email');

    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });
});
