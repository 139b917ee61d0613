import { act } from '@testing-library/react-native';
import { SUNG_STEPS } from '../../src/analysis/steps';
import { TAKE_PATH } from '../../src/take/takeFiles';
import { advanceTime, pressButton, type RenderedApp } from '../support/renderApp';
import { launchAndSing } from './takeActions';

type Ending = [string, (app: RenderedApp) => Promise<unknown>];

async function expectEndingToRemoveAudio(app: RenderedApp, endTake: Ending[1]) {
  expect(app.services.files.listPaths()).toEqual([TAKE_PATH]);
  await endTake(app);
  await advanceTime();
  expect(app.services.files.listPaths()).toEqual([]);
}

const ENDINGS_WHILE_RECORDING: Ending[] = [
  ['Cancel', () => pressButton('Cancel')],
  ['a call', () => advanceTime(1500)],
  ['the background', app => act(async () => app.services.lifecycle.setState('background'))],
  ['the app being killed', app => app.restart()],
  [
    'a failed write',
    app => {
      app.services.files.failOnce('append');
      return app.playTake();
    },
  ],
];

test.each(ENDINGS_WHILE_RECORDING)('no audio remains of a take ended by %s', async (_, endTake) => {
  const app = await launchAndSing({ until: { step: 'vowel', timeS: 2 } });

  await expectEndingToRemoveAudio(app, endTake);
});

const ENDINGS_ON_RESULT: Ending[] = [
  ['Save', () => pressButton('Save')],
  ['Back', () => pressButton('Back')],
  ['Discard', () => pressButton('Discard').then(() => pressButton('Discard intake'))],
  ['the app being killed', app => app.restart()],
];

test.each(ENDINGS_ON_RESULT)('no audio remains of a result left by %s', async (_, endTake) => {
  await expectEndingToRemoveAudio(await launchAndSing(), endTake);
});

test('no audio remains of a take cancelled in a noisy room', async () => {
  const app = await launchAndSing({ singer: { roomNoiseDb: -40 } });

  await expectEndingToRemoveAudio(app, () => pressButton('Cancel'));
});

test('no audio remains of a take with no figure', async () => {
  const app = await launchAndSing({ singer: { silentSteps: SUNG_STEPS } });

  await expectEndingToRemoveAudio(app, () => pressButton('Discard'));
});

test('a signed-out app makes no request through an intake and every drawer screen', async () => {
  const app = await launchAndSing();
  await pressButton('Save');
  for (const name of ['History', 'Songs', 'Settings', 'Account']) {
    await app.openDrawerItem(name);
  }

  await advanceTime(180_000);

  expect(app.api.requests).toEqual([]);
});
