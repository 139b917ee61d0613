import { createErrorFault } from '../../dev/fakeApi/createFakeApi';
import { buildIntakeDraft, buildIntakeDraftWithoutRange } from '../../dev/sampleData/builders';
import { createSampleHistory } from '../../dev/sampleData/sampleHistory';
import { signIn } from '../support/browser/accountActions';
import { getIntakeRows, swipeRowLeft, touchChart } from '../support/browser/historyActions';
import { expect, test, type AppDriver } from '../support/playwright';

const now = '2025-05-03T18:00:00.000Z';

function createVariedHistory() {
  const dateOn = (day: number) => `2025-04-${day}T09:30:00.000Z`;
  return [
    buildIntakeDraft({
      createdAt: dateOn(28),
      tag: 'Wednesday warm-up with a cold!',
      lowestMidi: 36,
      highestMidi: 96,
    }),
    buildIntakeDraftWithoutRange({ createdAt: dateOn(26), tag: 'после репетиции' }),
    buildIntakeDraft({
      createdAt: dateOn(24),
      tag: '合唱の練習前',
      lowestMidi: 58,
      highestMidi: 63,
    }),
    buildIntakeDraftWithoutRange({ createdAt: dateOn(22) }),
    buildIntakeDraft({ createdAt: dateOn(20), a4Hz: 415 }),
    buildIntakeDraft({
      createdAt: '2024-12-27T20:05:00.000Z',
      highestMidi: 70,
      comfortableKey: 'Bb major',
    }),
  ];
}

async function capture(app: AppDriver, name: string) {
  await app.captureScreen(name);
  await app.expectAccessible();
}

test('empty', async ({ openApp, page }) => {
  const app = await openApp();
  await app.openDrawerItem('History');
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await capture(app, 'history-empty');
});

for (const count of [1, 2, 200, 2000]) {
  test(`a history of ${count}`, async ({ openApp, page }) => {
    const app = await openApp({ intakes: createSampleHistory(count), now });
    await page.getByRole('button', { name: /^Your progress/ }).scrollIntoViewIfNeeded();
    await capture(app, `home-progress-${count}`);
    await app.openDrawerItem('History');
    await expect(page.getByRole('slider')).toBeVisible();
    await capture(app, `history-${count}`);
  });
}

test('charts and filter', async ({ openApp, page }) => {
  const app = await openApp({ intakes: createSampleHistory(8), now });
  await app.openDrawerItem('History');
  await capture(app, 'history');
  await touchChart(page, 0.35);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '2');
  await capture(app, 'history-point');
  await page.getByRole('radio', { name: 'Accuracy' }).click();
  await capture(app, 'history-accuracy');
  await page.getByRole('radio', { name: 'before practice' }).click();
  await expect(page.getByRole('heading', { name: '2 intakes' })).toBeVisible();
  await capture(app, 'history-filtered');
});

test('selecting', async ({ openApp, page }) => {
  const app = await openApp({ intakes: createSampleHistory(8), now });
  await app.openDrawerItem('History');
  await app.pressButton('Compare');
  await expect(page.getByText('Select two intakes')).toBeVisible();
  await capture(app, 'history-selecting');
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await expect(page.getByText('Two selected')).toBeVisible();
  await capture(app, 'history-selected');
});

test('deleting', async ({ openApp, page }) => {
  const app = await openApp({ intakes: createSampleHistory(8), now });
  await app.openDrawerItem('History');
  await swipeRowLeft(getIntakeRows(page).nth(1));
  await capture(app, 'history-swiped');
  await app.pressButton('Edit the list');
  await capture(app, 'history-editing');
  await app.pressButton('Delete the intake of Today, 17:40');
  await expect(page.getByText('Delete this intake?')).toBeVisible();
  await capture(app, 'history-delete');
  await app.setFaults({ storageFailure: true });
  await app.pressButton('Delete');
  await expect(page.getByText('The intake was not deleted')).toBeVisible();
  await capture(app, 'history-delete-failed');
});

test('long tags, extreme ranges and gaps', async ({ openApp, page }) => {
  const settings = { accidentals: 'flat' } as const;
  const app = await openApp({ intakes: createVariedHistory(), settings, now });
  await page.getByRole('button', { name: /^Your progress/ }).scrollIntoViewIfNeeded();
  await capture(app, 'home-progress-varied');
  await app.openDrawerItem('History');
  await touchChart(page, 0.8);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /not measured/);
  await app.captureFullScreen('history-varied');
  await app.expectAccessible();
});

test('no range in any intake', async ({ openApp, page }) => {
  const app = await openApp({ intakes: [buildIntakeDraftWithoutRange()], now });
  await app.openDrawerItem('History');
  await expect(page.getByText(/No range has been measured/)).toBeVisible();
  await capture(app, 'history-no-range');
});

test('a row that the server rejected', async ({ openApp, page }) => {
  const app = await openApp({ intakes: createSampleHistory(3), now });
  await app.evaluate(
    ({ fakeApi }, fault) => fakeApi.addFault(fault, { route: 'PUT /intakes', count: 1 }),
    createErrorFault(400, 'invalid_request'),
  );
  await signIn(app);
  await app.openDrawerItem('History');
  await expect(getIntakeRows(page).getByText('Not synced')).toBeVisible();
  await app.captureFullScreen('history-not-synced');
  await app.expectAccessible();
});
