import { act, screen } from '@testing-library/react-native';
import { createFakeMicrophonePermission } from '../../dev/fakes/microphonePermission';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';

async function answerPermissionDialog(answer: 'granted' | 'denied') {
  const microphonePermission = createFakeMicrophonePermission('undetermined');
  microphonePermission.dialogAnswer = answer;
  const app = await renderApp({ services: { microphonePermission } });
  await pressButton('Start');
  await pressButton('Continue');
  return app;
}

test('check 1: a denied microphone shows the explanation and Open Settings, and records nothing', async () => {
  const { services } = await answerPermissionDialog('denied');

  expect(screen.getByText(/needs the microphone to measure your voice/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(services.pcmSource.startCount).toBe(0);
});

test('Open Settings opens the system settings', async () => {
  const { services } = await answerPermissionDialog('denied');

  await pressButton('Open Settings');

  expect(services.microphonePermission.openSettingsCount).toBe(1);
});

test('returning from the settings with access granted leads to Get ready', async () => {
  const { services } = await answerPermissionDialog('denied');

  services.microphonePermission.status = 'granted';
  await act(async () => services.lifecycle.setState('active'));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Begin' })).toBeOnTheScreen();
});

test('returning from the settings without access keeps the explanation', async () => {
  const { services } = await answerPermissionDialog('denied');

  await act(async () => services.lifecycle.setState('active'));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('granting the first request leads to Get ready', async () => {
  await answerPermissionDialog('granted');

  expect(screen.getByText('Never push. Stop if anything hurts.')).toBeOnTheScreen();
});
