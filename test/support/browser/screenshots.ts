import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../../build/screenshots');
const SETTLE_INTERVAL_MS = 150;
const MAX_ATTEMPT_COUNT = 8;

/** Repeats the screenshot until two in a row match, or returns the last of an endless animation. */
async function takeSettledScreenshot(page: Page): Promise<Buffer> {
  let image = Buffer.alloc(0) as Buffer;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const previousImage = image;
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

/** Runs in the page. The height of the content that visible scroll views hide. */
function measureHiddenHeight(): number {
  const hiddenHeights = Array.from(document.querySelectorAll('body div'))
    .filter(element => /auto|scroll/.test(getComputedStyle(element).overflowY))
    .filter(element => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
    .map(element => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

export async function captureScreen(page: Page, relativePath: string): Promise<void> {
  const filePath = path.join(SCREENSHOT_DIRECTORY, `${relativePath}.png`);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await takeSettledScreenshot(page));
}

/** Lengthens the window for one screenshot, so that nothing needs scrolling. */
export async function captureFullScreen(page: Page, relativePath: string): Promise<void> {
  const viewport = page.viewportSize()!;
  await takeSettledScreenshot(page);
  const hiddenHeight = await page.evaluate(measureHiddenHeight);
  await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight });
  await captureScreen(page, relativePath);
  await page.setViewportSize(viewport);
}
