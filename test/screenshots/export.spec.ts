import type { PlayTakeOptions } from '../../dev/fakes/takePlayer';
import { recordTake } from '../support/browser/intakeActions';
import { expect, test, type AppDriver } from '../support/playwright';

const NOW = '2026-05-03T18:40:00Z';

async function openExport(app: AppDriver, take?: PlayTakeOptions) {
  await recordTake(app, take);
  await app.pressButton('Export clips');
  await app.expectText('Where they go');
}

test('Export', async ({ openApp }) => {
  const app = await openApp({ now: NOW });
  await openExport(app);
  await app.captureScreen('export');
  await app.captureFullScreen('export-full');
  await app.expectAccessible();

  await app.evaluate(({ services }) => {
    services.fileExporter.shareOutcome = 'unknown';
  });
  await app.pressButton('Share');
  await app.expectText('Check that the clips arrived');
  await app.captureScreen('export-share-unknown');
  await app.expectAccessible();

  await app.pressButton('Save to folder');
  await app.expectText('Clips saved');
  await app.captureFullScreen('export-finished');
  await app.expectAccessible();
});

test('Export, with an invalid step', async ({ openApp }) => {
  const app = await openApp({ now: NOW });
  await openExport(app, { singer: { silentSteps: ['glideDown'] } });
  await app.captureFullScreen('export-invalid-step');
  await app.expectAccessible();

  await app.setFaults({ exportFailure: true });
  await app.pressButton('Save to folder');
  await app.expectText('Saving did not finish');
  await app.captureScreen('export-failed');
  await expect(app.page.getByText('Saving did not finish')).toBeHidden();

  await app.evaluate(({ services }) => services.fileExporter.suspend('save'));
  await app.pressButton('Save to folder');
  await app.captureScreen('export-running');

  await app.pressButton('Back');
  await app.pressButton('Export clips');
  await app.setFaults({});
  await expect(app.page.getByRole('heading', { name: 'Audio not kept' })).toBeVisible();
  await expect(app.page.getByText('Clips saved')).toBeHidden();
  await app.captureScreen('export-audio-not-kept');
  await app.expectAccessible();
});
