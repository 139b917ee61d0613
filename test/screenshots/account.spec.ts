import type { Fault } from '../../dev/fakeApi/createFakeApi';
import { buildIntakeDraft, buildSong } from '../../dev/sampleData/builders';
import { sendCode, signIn } from '../support/browser/accountActions';
import { expect, test, type AppDriver } from '../support/playwright';

const NOW = '2026-05-03T18:40:00Z';
const RECORDS = {
  intakes: ['2026-05-03T17:55:00.000Z', '2026-04-26T10:05:00.000Z'].map(createdAt =>
    buildIntakeDraft({ createdAt }),
  ),
  songs: [buildSong(), buildSong({ title: 'Silent Night' }), buildSong({ title: 'Danny Boy' })],
};
const NO_RESPONSE: Fault = { type: 'delay', delayMs: 600_000 };

function addFault(app: AppDriver, fault: Fault, route: string) {
  return app.evaluate(({ fakeApi }, input) => fakeApi.addFault(input.fault, input), {
    fault,
    route,
  });
}

test('Account, signing in', async ({ openApp }) => {
  const app = await openApp({ now: NOW });
  await app.openDrawerItem('Account');
  await app.expectText('Your history, on every device');
  await app.captureFullScreen('account-signed-out');
  await app.expectAccessible();

  await app.pressButton('Sign in with email');
  await app.captureFullScreen('account-email');

  await sendCode(app, 'singer@example');
  await app.expectText('Enter an address like');
  await app.captureFullScreen('account-email-invalid');
  await app.expectAccessible();

  await sendCode(app);
  await app.page.getByLabel('Six-digit code').fill('4071');
  await app.captureFullScreen('account-code');
  await app.expectAccessible();

  const code = await app.evaluate(({ fakeApi }) => fakeApi.server.getLastCode());
  await app.page.getByLabel('Six-digit code').fill(code === '000000' ? '000001' : '000000');
  await app.expectText('That code is not right');
  await app.captureScreen('account-code-wrong');
});

test('Account, with an expired code', async ({ openApp }) => {
  const app = await openApp({ now: NOW });
  await app.openDrawerItem('Account');
  await app.pressButton('Sign in with email');
  await sendCode(app);
  await app.expectText('Check your email');
  await app.evaluate(({ services }) => services.clock.advanceTime(600_000));
  await app.expectText('Send a new code');
  const response = { status: 422, body: { code: 'code_expired' } };
  await addFault(app, { type: 'response', response }, 'POST /auth/verify');
  await app.page.getByLabel('Six-digit code').fill('407193');
  await app.expectText('That code has expired');
  await app.captureScreen('account-code-expired');
});

test('Account, with an unreachable server', async ({ openApp }) => {
  const app = await openApp({ faults: { offline: true } });
  await app.openDrawerItem('Account');
  await app.pressButton('Sign in with email');
  await sendCode(app);
  await app.expectText('Could not send the code');
  await app.captureScreen('account-unreachable');
});

test('Account, signed in', async ({ openApp }) => {
  const app = await openApp({ ...RECORDS, now: NOW });
  await signIn(app);
  await app.expectText('Up to date');
  await app.captureFullScreen('account-signed-in');
  await app.expectAccessible();

  await app.pressButton('Sign out');
  await app.captureScreen('account-sign-out');
  await app.pressButton('Cancel');
  await expect(app.page.getByText('Sign out?')).toBeHidden();

  await app.pressButton('Delete account');
  await app.captureScreen('account-delete');
  await app.pressButton('Cancel');
  await expect(app.page.getByText('Delete your account?')).toBeHidden();

  await addFault(app, NO_RESPONSE, 'POST /exports');
  await app.pressButton('Download my data');
  await app.captureScreen('account-downloading');
});

test('Account, with changes waiting', async ({ openApp }) => {
  const app = await openApp({ ...RECORDS, now: NOW });
  await addFault(app, NO_RESPONSE, 'PUT');
  await signIn(app, 'singer.with.a.very.long.address@choir.example.com');
  await app.expectText('Syncing…');
  await app.captureScreen('account-syncing');

  await app.setFaults({ offline: true });
  await app.expectText('You’re offline');
  await app.captureScreen('account-offline');

  await addFault(app, { type: 'networkError' }, 'GET');
  await app.setFaults({});
  await app.expectText('Sync did not finish');
  await app.captureScreen('account-failed');
});

test('Account, with refused records', async ({ openApp }) => {
  const app = await openApp({ ...RECORDS, now: NOW });
  await addFault(app, { type: 'response', response: { status: 422 } }, 'PUT');
  await signIn(app);
  await app.expectText('5 records not synced');
  await app.captureFullScreen('account-rejected');
});

test('Account, after the session ended', async ({ openApp }) => {
  const app = await openApp({ ...RECORDS, now: NOW });
  await signIn(app);
  await app.evaluate(({ fakeApi }) => fakeApi.server.revokeSessions());
  await app.expectText('The session for');
  await expect(app.page.getByText('Sign in from Account')).toBeHidden();
  await app.captureFullScreen('account-expired');
});
