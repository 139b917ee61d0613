import { buildIntakeDraft, buildIntakeDraftWithoutRange } from '../../dev/sampleData/builders';
import { createSampleHistory } from '../../dev/sampleData/sampleHistory';
import type { IntakeDraft } from '../../src/records/types';
import { signIn } from '../support/browser/accountActions';
import { compareNewestIntakes } from '../support/browser/historyActions';
import { expect, test } from '../support/playwright';

const now = '2025-05-03T18:00:00.000Z';
const createdAt = '2024-12-27T20:05:00.000Z';

const CASES: Record<string, IntakeDraft[]> = {
  compare: createSampleHistory(2),
  'compare-other-a4': [buildIntakeDraft(), buildIntakeDraft({ createdAt, a4Hz: 415 })],
  'compare-extremes': [
    buildIntakeDraft({
      tag: 'Wednesday warm-up with a cold!',
      lowestMidi: 36.2,
      highestMidi: 95.6,
      accuracyCents: 31,
      stabilityCents: 28,
      centroidHz: 2870,
      timbreLabel: 'bright',
      comfortableKey: 'Bb major',
    }),
    buildIntakeDraft({
      createdAt,
      tag: '合唱の練習前',
      lowestMidi: 58,
      highestMidi: 63,
      vibratoRateHz: null,
      vibratoExtentCents: null,
    }),
  ],
  'compare-missing-figures': [
    buildIntakeDraftWithoutRange(),
    buildIntakeDraft({
      createdAt,
      validSteps: ['silence', 'glideUp', 'glideDown', 'phrase'],
      vowelMidi: null,
      accuracyCents: null,
      stabilityCents: null,
      vibratoRateHz: null,
      vibratoExtentCents: null,
    }),
  ],
};

for (const [name, intakes] of Object.entries(CASES)) {
  test(name, async ({ openApp, page }) => {
    const app = await openApp({ intakes, now });
    await app.openDrawerItem('History');
    await compareNewestIntakes(page);
    await expect(page.getByRole('heading', { name: 'Compare' })).toBeVisible();
    await app.captureFullScreen(name);
    await app.expectAccessible();
  });
}

test('compare-deleted', async ({ openApp, page }) => {
  const email = 'singer@example.com';
  const app = await openApp({ intakes: createSampleHistory(2), now });
  await signIn(app, email);
  await app.openDrawerItem('History');
  await compareNewestIntakes(page);

  // A second session of the account deletes all records.
  await app.evaluate(({ fakeApi: { server } }, address) => {
    const request = { method: 'POST', query: {}, body: undefined, token: null };
    server.handleRequest({ ...request, path: '/auth/request', body: { email: address } });
    const body = { email: address, code: server.getLastCode() };
    const session = server.handleRequest({ ...request, path: '/auth/verify', body });
    const { token } = session.body as { token: string };
    const query = { requestId: crypto.randomUUID(), elapsedMs: '0' };
    server.handleRequest({ ...request, method: 'DELETE', path: '/records', query, token });
  }, email);

  await expect(page.getByText('An intake is gone')).toBeVisible();
  await app.captureScreen('compare-deleted');
  await app.expectAccessible();
});
