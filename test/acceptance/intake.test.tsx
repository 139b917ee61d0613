import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createSineTone } from '../../dev/fakes/FakePcmSource';
import * as summaryModule from '../../src/analysis/summarizeTake';
import * as screenModule from '../../src/components/Screen';
import { advanceTime, pressButton, renderApp } from '../support/renderApp';
import { launchAndSing } from './takeActions';

const getFigure = (name: RegExp) => screen.getByRole('button', { name });

test('check 3: an intake gives five taps, and Result shows every figure', async () => {
  const { services } = await launchAndSing();

  expect(services.haptics.tapCount).toBe(5);
  expect(getFigure(/^Your range: A2 to C5\. 27 semitones/)).toBeOnTheScreen();
  expect(getFigure(/^Accuracy: \d+¢, off the note G3/)).toBeOnTheScreen();
  expect(getFigure(/^Stability: \d+¢/)).toBeOnTheScreen();
  expect(getFigure(/^Timbre: (Dark|Balanced|Bright), [\d,]+ Hz/)).toBeOnTheScreen();
  expect(getFigure(/^Vibrato: 5\.6 Hz, ±4\d cents/)).toBeOnTheScreen();
  expect(getFigure(/^Comfortable key today: G major/)).toBeOnTheScreen();
});

test('check 4: a 440 Hz tone in the vowel step is A4, within 3 cents', async () => {
  await launchAndSing({ steps: { vowel: createSineTone(440, 6) } });

  expect(getFigure(/^Accuracy: [0-2]¢, off the note A4$/)).toBeOnTheScreen();
});

test('the vowel step shows its label, countdown, note and the next step', async () => {
  await launchAndSing({
    steps: { vowel: createSineTone(440, 6) },
    until: { step: 'vowel', timeS: 2.5 },
  });

  expect(screen.getByRole('heading', { name: 'Hold an easy “ah”' })).toBeOnTheScreen();
  expect(screen.getByLabelText('4 seconds left')).toBeOnTheScreen();
  expect(screen.getByText('A4')).toBeOnTheScreen();
  expect(screen.getByText('Slide up')).toBeOnTheScreen();
});

test('a live reading re-renders no screen', async () => {
  const app = await launchAndSing({ until: { step: 'glideUp', timeS: 1 } });
  const renderScreen = jest.spyOn(screenModule, 'Screen');

  await app.playTake({ until: { step: 'glideUp', timeS: 9 } });
  expect(renderScreen).not.toHaveBeenCalled();

  await app.playTake({ until: { step: 'glideDown', timeS: 1 } });
  expect(renderScreen).toHaveBeenCalledTimes(1);
  renderScreen.mockRestore();
});

test('nothing is announced aloud during a take', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

  await launchAndSing({ until: { step: 'phrase', timeS: 9 } });

  expect(announce).not.toHaveBeenCalled();
  expect(JSON.stringify(screen.toJSON(), ['props', 'children', 'aria-live', 'role'])).not.toMatch(
    /aria-live|"alert"/,
  );
});

test('Cancel stops the microphone and returns Home', async () => {
  const { services } = await launchAndSing({ until: { step: 'vowel', timeS: 2 } });

  await pressButton('Cancel');

  expect(services.pcmSource.isCapturing).toBe(false);
  expect(screen.getByText('No intakes yet')).toBeOnTheScreen();
});

describe('a room above -45 dBFS', () => {
  const singInNoisyRoom = () => launchAndSing({ singer: { roomNoiseDb: -40 } });

  test('pauses the take for as long as the singer needs', async () => {
    await singInNoisyRoom();

    await advanceTime(60_000);

    expect(screen.getByText('Room too noisy')).toBeOnTheScreen();
  });

  test('is announced to a screen reader', async () => {
    await singInNoisyRoom();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Room too noisy');
  });

  test('resumes at the vowel on Continue', async () => {
    await singInNoisyRoom();

    await pressButton('Continue');

    expect(screen.getByRole('heading', { name: 'Hold an easy “ah”' })).toBeOnTheScreen();
  });

  test('is listened to again on Retry', async () => {
    await singInNoisyRoom();

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Stay quiet' })).toBeOnTheScreen();
  });
});

test('a take that the background interrupted can be started again', async () => {
  const app = await launchAndSing({ until: { step: 'glideUp', timeS: 2 } });
  await act(async () => app.services.lifecycle.setState('background'));
  expect(screen.getByText(/moved to the background/)).toBeOnTheScreen();

  await pressButton('Try again');
  await app.playTake();

  expect(getFigure(/^Your range: A2 to C5/)).toBeOnTheScreen();
});

test('a microphone that delivers nothing is reported with its remedy', async () => {
  await renderApp();
  await pressButton('Start');
  await pressButton('Begin');

  await advanceTime(3000);

  expect(screen.getByText(/Another app or a call may be using it/)).toBeOnTheScreen();
});

test('an exception in the summary ends the take with a message and no file', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(summaryModule, 'summarizeTake').mockImplementationOnce(() => {
    throw new Error('summarizeTake failed on demand');
  });

  const { services } = await launchAndSing();

  expect(screen.getByText('The take could not be analysed')).toBeOnTheScreen();
  expect(services.files.listPaths()).toEqual([]);
  expect(logError).toHaveBeenCalledTimes(1);
});

test('a second take shows its own result', async () => {
  const app = await launchAndSing();
  await pressButton('Save');
  await pressButton('Start intake');
  await pressButton('Begin');

  await app.playTake({ singer: { highMidi: 69 } });

  expect(getFigure(/^Your range: A2 to A4/)).toBeOnTheScreen();
});
