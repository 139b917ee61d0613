import type { Locator } from '@playwright/test';
import { createSampleHistory } from '../../dev/sampleData/sampleHistory';
import { formatNote } from '../../src/music/notes';
import { expect, test } from '../support/playwright';
import {
  dragAcrossChart,
  getIntakeRows,
  swipeRowLeft,
  touchChart,
} from '../support/browser/historyActions';

const intakes = createSampleHistory(8);
const now = '2025-05-03T18:00:00.000Z';

/** The action is hidden from screen readers, so it is found as the text nearest to its row. */
function getSwipeAction(row: Locator): Locator {
  return row.locator('xpath=ancestor::*[.//*[text()="Delete"]][1]').getByText('Delete');
}

test.describe('with eight intakes', () => {
  test.beforeEach(async ({ openApp }) => {
    const app = await openApp({ intakes, now });
    await app.openDrawerItem('History');
  });

  test('a swipe reveals Delete, which deletes the row after confirmation', async ({ page }) => {
    const row = getIntakeRows(page).first();
    await swipeRowLeft(row);

    await getSwipeAction(row).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByRole('heading', { name: '7 intakes' })).toBeVisible();
    await expect(row).toHaveAccessibleName(/^Today, 16:50/);
  });

  test('cancelling the confirmation closes the row and keeps it', async ({ page }) => {
    const row = getIntakeRows(page).first();
    await swipeRowLeft(row);

    await getSwipeAction(row).click();
    await page.getByRole('button', { name: 'Cancel' }).click();

    await expect(getSwipeAction(row)).not.toBeInViewport();
    await expect(row).toHaveAccessibleName(/^Today, 17:40/);
  });

  test('swiping a second row closes the first', async ({ page }) => {
    const rows = getIntakeRows(page);
    await swipeRowLeft(rows.nth(0));
    await expect(getSwipeAction(rows.nth(0))).toBeInViewport();

    await swipeRowLeft(rows.nth(1));

    await expect(getSwipeAction(rows.nth(1))).toBeInViewport();
    await expect(getSwipeAction(rows.nth(0))).not.toBeInViewport();
  });

  test('touching the chart shows the values of the nearest point', async ({ page }) => {
    await touchChart(page, 0.12);

    await expect(page.getByText('21 Apr, 16:50', { exact: true })).toBeVisible();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '0');
    const highestNote = formatNote(intakes[7].highestMidi!, 'sharp');
    await expect(page.getByText(highestNote, { exact: true })).toBeVisible();
  });

  test('dragging across the chart moves the marker with the finger', async ({ page }) => {
    await dragAcrossChart(page, 0.9, 0.25);

    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '1');
  });
});

test('scrolling through 2,000 intakes mounts later rows and unmounts earlier ones', async ({
  openApp,
  page,
}) => {
  const app = await openApp({ intakes: createSampleHistory(2000), now });
  await app.openDrawerItem('History');
  const earlyRow = page.getByRole('button', { name: /^23 Apr, 17:40/ });
  await expect(earlyRow).toBeAttached();
  await getIntakeRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await earlyRow.count()).toBe(0);
  }).toPass();

  expect(await getIntakeRows(page).count()).toBeLessThan(120);
});
