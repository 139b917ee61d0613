import type { Page } from '@playwright/test';
import { maxFontScales, textStyles } from '../../src/theme/typography';
import { expect, test } from '../support/playwright';

test.use({ viewport: { width: 1440, height: 920 } });

test.beforeEach(async ({ page, servePreview }) => {
  await page.goto(await servePreview());
  await page.getByRole('radio', { name: 'Sample singer' }).check();
  await expect(getApp(page).getByText('No intakes yet')).toBeVisible({ timeout: 60_000 });
});

function getApp(page: Page) {
  return page.getByTitle('Ambitus').contentFrame();
}

async function beginFirstTake(page: Page) {
  for (const name of ['Start', 'Continue', 'Begin']) {
    await getApp(page).getByRole('button', { name, exact: true }).click();
  }
}

test('sample history survives a reload', async ({ page }) => {
  const latestResult = getApp(page).getByText('Comfortable key');
  await page.getByRole('button', { name: 'Add sample history' }).click();
  await expect(latestResult).toBeVisible();

  await page.reload();

  await expect(latestResult).toBeVisible();
});

test('the sample singer resumes with the vowel after a noise pause', async ({ page }) => {
  const noisyRoom = page.getByRole('switch', { name: 'Noisy room' });
  await noisyRoom.check();
  await beginFirstTake(page);
  await expect(getApp(page).getByText('Room too noisy')).toBeVisible();

  await getApp(page).getByRole('button', { name: 'Continue' }).click();

  await expect(getApp(page).getByTestId('intake-step-vowel')).toContainText('G3');
});

test('a call interrupts the take', async ({ page }) => {
  await beginFirstTake(page);
  await expect(page.getByLabel('Haptic taps')).not.toHaveText('0');

  await page.getByRole('button', { name: 'Interrupt with a call' }).click();

  await expect(getApp(page).getByText('The take was interrupted')).toBeVisible();
});

test('200% text stops at maxFontSizeMultiplier', async ({ page }) => {
  const headline = getApp(page).getByText('No intakes yet');
  const expectedSize = textStyles.headline.fontSize * maxFontScales.headline;

  await page.getByRole('switch', { name: '200% text' }).check();

  await expect(headline).toHaveCSS('font-size', `${Number(expectedSize.toFixed(2))}px`);
});
