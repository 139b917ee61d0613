import { expect } from '@playwright/test';
import type { TestServer } from '../testServer';
import type { AppDriver } from './AppDriver';

const DEFAULT_EMAIL = 'singer@example.com';

export async function sendCode(app: AppDriver, email = DEFAULT_EMAIL): Promise<void> {
  await app.page.getByLabel('Email address').fill(email);
  await app.pressButton('Send code');
}

/**
 * Signs in through the Account screen, to `server` or else to the fake API. It ends with the toast
 * gone, so that the toast covers nothing.
 */
export async function signIn(
  app: AppDriver,
  email = DEFAULT_EMAIL,
  server?: TestServer,
): Promise<void> {
  const codeField = app.page.getByLabel('Six-digit code');
  await app.openDrawerItem('Account');
  await app.pressButton('Sign in with email');
  await sendCode(app, email);
  await expect(codeField).toBeVisible();
  const code = await (server?.readCode(email) ??
    app.evaluate(({ fakeApi }) => fakeApi.server.getLastCode()));
  await codeField.fill(code);
  await app.expectText('Signed in as');
  await expect(app.page.getByText('You’re signed in')).toBeHidden();
}
