import { expect, type Page } from '@playwright/test';
import type { PlayTakeOptions } from '../../../dev/fakes/takePlayer';
import type { AppDriver } from './AppDriver';

/** Goes from Home to the first step of a take. */
export async function beginTake(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Start/ }).click();
  await page.getByRole('button', { name: 'Begin' }).click();
}

/** Goes from Home to the Result of a sung take. */
export async function recordTake(app: AppDriver, options?: PlayTakeOptions): Promise<void> {
  await beginTake(app.page);
  await app.playTake(options);
  await expect(app.page.getByRole('heading', { name: 'Result' })).toBeVisible();
}
