import type { Fault } from '../../dev/fakeApi/createFakeApi';
import { buildIntakeDraft, buildSong } from '../../dev/sampleData/builders';
import { expect, test, type AppDriver } from '../support/playwright';

const EMAIL = 'singer@example.com';
const NOW = '2026-05-03T18:40:00Z';
const RECORDS = {
  intakes: ['2026-05-03T17:55:00.000Z', '2026-04-26T10:05:00.000Z'].map(createdAt =>
    buildIntakeDraft({ createdAt }),
  ),
  songs: [buildSong(), buildSong({ title: 'Silent Night' }), buildSong({ title: 'Danny Boy' })],
};
const NO_RESPONSE: Fault = { type: 'delay', delayMs: 600_000 };

function pressButton({ page }: AppDriver, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

function expectText({ page }: AppDriver, text: string) {
  return expect(page.getByText(text).first()).toBeVisible();
}

function addFault(app: AppDriver, fault: Fault, route: string) {
  return app.evaluate(({ fakeApi }, input) => fakeApi.addFault(input.fault, input), {
    fault,
    route,
  });
}

async function sendCode(app: AppDriver, email = EMAIL) {
  await app.page.getByLabel('Email address').fill(email);
  await pressButton(app, 'Send code');
}

/** Ends with the toast dismissed, so that it covers nothing in a screenshot. */
async function signIn(app: AppDriver, email = EMAIL) {
  await app.openDrawerItem('Account');
  await pressButton(app, 'Sign in with email');
  await sendCode(app, email);
  await expectText(app, 'Check your email');
  const code = await app.evaluate(({ fakeApi }) => fakeApi.server.getLastCode());
  await app.page.getByLabel('Six-digit code').fill(code);
  await expectText(app, 'Signed in as');
  await expect(app.page.getByText('You’re signed in')).toBeHidden();
}

test('Account, signing in', async ({ openApp }) => {
  const app = await openApp({ now: NOW });
  await app.openDrawerItem('Account');
  await expectText(app, 'Your history, on every device');
  await app.captureFullScreen('account-signed-out');
  await app.expectAccessible();

  await pressButton(app, 'Sign in with email');
  await app.captureFullScreen('account-email');

  await sendCode(app, 'singer@example');
  await expectText(app, 'Enter an address like');
  await app.captureFullScreen('account-email-invalid');
  await app.expectAccessible();

  await sendCode(app);
  await app.page.getByLabel('Six-digit code').fill('4071');
  await app.captureFullScreen('account-code');
  await app.expectAccessible();

  const code = await app.evaluate(({ fakeApi }) => fakeApi.server.getLastCode());
  await app.page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await expectText(app, 'That code is not right');
  await app.captureScreen('account-code-wrong');
});

test('Account, with an expired code', async ({ openApp }) => {
  const app = await openApp({ now: NOW });
  await app.openDrawerItem('Account');
  await pressButton(app, 'Sign in with email');
  await sendCode(app);
  await expectText(app, 'Check your email');
  await app.evaluate(({ services }) => services.clock.advanceTime(600_000));
  await expectText(app, 'Send a new code');
  const response = { status: 422, body: { code: 'code_expired' } };
  await addFault(app, { type: 'response', response }, 'POST /auth/verify');
  await app.page.getByLabel('Six-digit code').fill('407193');
  await expectText(app, 'That code has expired');
  await app.captureScreen('account-code-expired');
});

test('Account, with an unreachable server', async ({ openApp }) => {
  const app = await openApp({ faults: { offline: true } });
  await app.openDrawerItem('Account');
  await pressButton(app, 'Sign in with email');
  await sendCode(app);
  await expectText(app, 'Could not send the code');
  await app.captureScreen('account-unreachable');
});

test('Account, signed in', async ({ openApp }) => {
  const app = await openApp({ ...RECORDS, now: NOW });
  await signIn(app);
  await expectText(app, 'Up to date');
  await app.captureFullScreen('account-signed-in');
  await app.expectAccessible();

  await pressButton(app, 'Sign out');
  await app.captureScreen('account-sign-out');
  await pressButton(app, 'Cancel');
  await expect(app.page.getByText('Sign out?')).toBeHidden();

  await pressButton(app, 'Delete account');
  await app.captureScreen('account-delete');
  await pressButton(app, 'Cancel');
  await expect(app.page.getByText('Delete your account?')).toBeHidden();

  await addFault(app, NO_RESPONSE, 'POST /exports');
  await pressButton(app, 'Download my data');
  await app.captureScreen('account-downloading');
});

test('Account, with changes waiting', async ({ openApp }) => {
  const app = await openApp({ ...RECORDS, now: NOW });
  await addFault(app, NO_RESPONSE, 'PUT');
  await signIn(app, 'singer.with.a.very.long.address@choir.example.com');
  await expectText(app, 'Syncing…');
  await app.captureScreen('account-syncing');

  await app.setFaults({ offline: true });
  await expectText(app, 'You’re offline');
  await app.captureScreen('account-offline');

  await addFault(app, { type: 'networkError' }, 'GET');
  await app.setFaults({});
  await expectText(app, 'Sync did not finish');
  await app.captureScreen('account-failed');
});

test('Account, with refused records', async ({ openApp }) => {
  const app = await openApp({ ...RECORDS, now: NOW });
  await addFault(app, { type: 'response', response: { status: 422 } }, 'PUT');
  await signIn(app);
  await expectText(app, '5 records not synced');
  await app.captureFullScreen('account-rejected');
});

test('Account, after the session ended', async ({ openApp }) => {
  const app = await openApp({ ...RECORDS, now: NOW });
  await signIn(app);
  await app.evaluate(({ fakeApi }) => fakeApi.server.revokeSessions());
  await expectText(app, 'The session for');
  await expect(app.page.getByText('Sign in from Account')).toBeHidden();
  await app.captureFullScreen('account-expired');
});
