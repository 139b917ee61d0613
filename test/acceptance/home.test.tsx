import { screen } from '@testing-library/react-native';
import { createFakeKeyValueStore } from '../../dev/fakes/storage';
import { buildIntakeDraft } from '../../dev/sampleData/builders';
import { pressButton, renderApp } from '../support/renderApp';

test('check 2: on a fresh install Home is empty and no record exists', async () => {
  const { services } = await renderApp();

  expect(screen.getByText('No intakes yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(services.keyValueStore.entries.size).toBe(0);
});

test('Home shows the range and key of the latest intake', async () => {
  await renderApp({
    intakes: [
      buildIntakeDraft({ createdAt: '2025-05-01T09:00:00.000Z' }),
      buildIntakeDraft({ lowestMidi: 46, highestMidi: 72, comfortableKey: 'Bb major' }),
    ],
    settings: { accidentals: 'flat' },
  });

  expect(screen.getByRole('button', { name: /B flat 2 to C5/ })).toBeOnTheScreen();
  expect(screen.getByText('B♭ major')).toBeOnTheScreen();
});

test('a damaged record is reported and hides no other', async () => {
  const app = await renderApp({ intakes: [buildIntakeDraft()] });

  app.services.keyValueStore.entries.set('intakes/damaged', '{');
  await app.restart();

  expect(screen.getByText('1 record could not be read')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /A2 to A4/ })).toBeOnTheScreen();
});

test('storage that could not be read at launch opens on Try again', async () => {
  const keyValueStore = createFakeKeyValueStore();
  keyValueStore.failOnce('readAll');
  await renderApp({ services: { keyValueStore }, intakes: [buildIntakeDraft()] });
  expect(screen.getByText('Your records did not open')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /A2 to A4/ })).toBeOnTheScreen();
});

test('a screen that throws gives way to the error screen, which recovers on Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { services } = await renderApp({ intakes: [buildIntakeDraft()] });
  const now = jest.spyOn(services.clock, 'now').mockImplementation(() => {
    throw new Error('clock.now failed on demand');
  });
  await pressButton(/^Open the latest result/);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  now.mockRestore();
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Start intake' })).toBeOnTheScreen();
});
