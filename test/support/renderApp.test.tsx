import { screen } from '@testing-library/react-native';
import { buildIntakeDraft } from '../../dev/sampleData/builders';
import { pressButton, renderApp } from './renderApp';

test('seeded records survive a restart', async () => {
  const app = await renderApp({ intakes: [buildIntakeDraft()] });

  await app.restart();

  expect(screen.getByText('Comfortable key')).toBeOnTheScreen();
});

test('openDrawerItem shows the named screen', async () => {
  const app = await renderApp();

  await app.openDrawerItem('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('playTake waits at `until` and continues from there', async () => {
  const app = await renderApp();
  await pressButton('Start');
  await pressButton('Begin');

  await app.playTake({ until: { step: 'glideUp', timeS: 6 } });
  expect(screen.getByLabelText('4 seconds left')).toBeOnTheScreen();

  await app.playTake();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});
