import { writeFile } from 'node:fs/promises';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { WaveFile } from 'wavefile';
import type { TestSetup } from '../../dev/preview/app/previewDevice';
import {
  APP_ONLY_PARAMETER,
  OPTIONS_STORAGE_KEY,
  type Faults,
  type PreviewOptions,
} from '../../dev/preview/options';
import { API_PATH } from '../../dev/preview/paths';
import { startPreviewServer, type PreviewServer } from '../../dev/preview/server/previewServer';
import { SAMPLE_RATE_HZ } from '../../src/analysis/steps';
import { AppDriver } from './browser/AppDriver';
import { CHROMIUM_ARGS, getMicrophoneArgs } from './browser/chromium';
import { startTestServer, TEST_SERVER_TIMEOUT_MS, type TestServer } from './testServer';

export { expect, type AppDriver };

export interface ProjectOptions {
  /** The directory under build/screenshots/. */
  variantName: string;
  fontScale: number;
}

export interface OpenAppOptions extends TestSetup {
  faults?: Faults;
  /** The `server` fixture. Without it the fake API answers. */
  server?: TestServer;
  /** Chromium plays these samples into its real microphone, in real time, from a WAV file. */
  microphoneSamples?: Int16Array;
}

interface TestFixtures {
  /** Fails the test on an uncaught exception or a console error in a watched page. */
  errorWatcher: { watchPage(page: Page): void; allowError(pattern: RegExp): void };
  /** The first call opens the app in `page`. Each further call opens another device. */
  openApp(options?: OpenAppOptions): Promise<AppDriver>;
}

interface WorkerFixtures {
  /** The real server. It starts only for tests that name it, and a worker's tests share it. */
  server: TestServer;
  /** Resolves to the URL of the preview, whose API requests go to `server`. */
  servePreview(server?: TestServer): Promise<string>;
}

function encodeWav(samples: Int16Array): Uint8Array {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  return wav.toBuffer();
}

export const test = baseTest.extend<ProjectOptions & TestFixtures, WorkerFixtures>({
  variantName: ['e2e', { option: true }],
  fontScale: [1, { option: true }],

  server: [
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: TEST_SERVER_TIMEOUT_MS },
  ],

  errorWatcher: [
    async ({ page }, provide) => {
      const errors: string[] = [];
      const allowedPatterns: RegExp[] = [];

      function watchPage(watchedPage: Page) {
        watchedPage.on('pageerror', error => errors.push(error.stack ?? error.message));
        watchedPage.on('console', message => {
          // Chromium itself logs each API response with an error status, which the app handles.
          const isApiStatus = message.location().url.includes(`${API_PATH}/`);
          if (message.type() === 'error' && !isApiStatus) {
            errors.push(message.text());
          }
        });
      }

      watchPage(page);
      await provide({ watchPage, allowError: pattern => allowedPatterns.push(pattern) });
      const unexpectedErrors = errors.filter(
        error => !allowedPatterns.some(pattern => pattern.test(error)),
      );
      expect(unexpectedErrors, 'errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  servePreview: [
    async ({}, provide) => {
      const previews = new Map<TestServer | undefined, Promise<PreviewServer>>();
      await provide(async server => {
        const options = {
          port: 0,
          bundleUrl: process.env.AMBITUS_BUNDLE_URL!,
          apiUrl: server?.url,
        };
        const preview = previews.get(server) ?? startPreviewServer(options);
        previews.set(server, preview);
        return (await preview).url;
      });
      for (const preview of previews.values()) {
        await (await preview).stop();
      }
    },
    { scope: 'worker' },
  ],

  openApp: async (
    { page, browser, playwright, servePreview, errorWatcher, variantName, fontScale },
    provide,
    testInfo,
  ) => {
    const resources: { close(): Promise<void> }[] = [];
    let isDefaultPageUsed = false;

    async function launchWithMicrophone(samples: Int16Array) {
      const wavPath = testInfo.outputPath(`microphone-${resources.length}.wav`);
      await writeFile(wavPath, encodeWav(samples));
      const args = [...CHROMIUM_ARGS, ...getMicrophoneArgs(wavPath)];
      const ownBrowser = await playwright.chromium.launch({ args });
      resources.push(ownBrowser);
      return ownBrowser.newContext({ permissions: ['microphone'] });
    }

    async function createPage(microphoneSamples?: Int16Array): Promise<Page> {
      if (!microphoneSamples && !isDefaultPageUsed) {
        isDefaultPageUsed = true;
        return page;
      }
      const context = await (microphoneSamples
        ? launchWithMicrophone(microphoneSamples)
        : browser.newContext());
      resources.push(context);
      const newPage = await context.newPage();
      errorWatcher.watchPage(newPage);
      return newPage;
    }

    await provide(async ({ faults = {}, server, microphoneSamples, ...setup } = {}) => {
      const options: Partial<PreviewOptions> = {
        audioSource: microphoneSamples ? 'microphone' : 'test',
        api: server ? 'server' : 'fake',
        faults,
        fontScale,
      };
      const testSetup: TestSetup = { permission: 'granted', ...setup };
      const appPage = await createPage(microphoneSamples);
      await appPage.addInitScript(
        launch => {
          localStorage.setItem(launch.storageKey, JSON.stringify(launch.options));
          window.ambitusTestSetup = launch.testSetup;
        },
        { storageKey: OPTIONS_STORAGE_KEY, options, testSetup },
      );
      const app = new AppDriver(appPage, variantName);
      await app.waitForLaunch(appPage.goto(`${await servePreview(server)}/?${APP_ONLY_PARAMETER}`));
      return app;
    });

    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('size', { body: variantName });
    }
    for (const resource of resources.reverse()) {
      await resource.close();
    }
  },
});
