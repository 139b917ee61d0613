import { tmpdir } from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { SCREEN_SIZES } from './dev/preview/screenSizes';
import { CHROMIUM_ARGS, findChromium } from './test/support/browser/chromium';
import type { ProjectOptions } from './test/support/playwright';

const SCREENSHOT_VARIANTS = [
  { variantName: 'small', viewport: SCREEN_SIZES.small },
  { variantName: 'phone', viewport: SCREEN_SIZES.phone },
  { variantName: 'tablet', viewport: SCREEN_SIZES.tablet, deviceScaleFactor: 1 },
  { variantName: 'large-text', viewport: SCREEN_SIZES.phone, fontScale: 2 },
];

function selectScreenshotVariants(name = process.env.SCREENSHOT_SIZE) {
  const variants = SCREENSHOT_VARIANTS.filter(({ variantName }) => !name || variantName === name);
  if (variants.length === 0) {
    const names = SCREENSHOT_VARIANTS.map(({ variantName }) => variantName).join(', ');
    throw new Error(`SCREENSHOT_SIZE is "${name}"; expected one of ${names}`);
  }
  return variants;
}

// Workers inherit the id. Playwright empties its output directory, so concurrent runs each need one.
process.env.AMBITUS_RUN_ID ??= String(process.pid);

export default defineConfig<ProjectOptions>({
  globalSetup: './test/support/browser/globalSetup.ts',
  // Metro watches the project, and exits if a directory disappears as it starts watching it.
  outputDir: path.join(tmpdir(), `ambitus-playwright-${process.env.AMBITUS_RUN_ID}`),
  preserveOutput: 'failures-only',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGS },
    viewport: SCREEN_SIZES.phone,
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    ...selectScreenshotVariants().map(variant => ({
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.spec.ts',
      use: {
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' as const },
        ...variant,
      },
    })),
  ],
});
