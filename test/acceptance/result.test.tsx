import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildIntakeDraft } from '../../dev/sampleData/builders';
import { SUNG_STEPS } from '../../src/analysis/steps';
import * as traceCardModule from '../../src/screens/result/TraceCard';
import { advanceTime, pressButton, pressElement, renderApp } from '../support/renderApp';
import { mockBackButton } from './backButton';
import { launchAndSing } from './takeActions';

const NOTICE = 'A practice tool, not a medical device. Not for diagnosis or treatment.';
const HOME_RANGE = /^Open the latest result.*A2 to C5/;

const singWithoutGlides = () =>
  launchAndSing({ singer: { silentSteps: ['glideUp', 'glideDown'] } });

async function openSavedResult(intake = buildIntakeDraft()) {
  const app = await renderApp({ intakes: [intake] });
  await pressButton(/^Open the latest result/);
  return app;
}

describe('check 12: the practice-tool notice is visible', () => {
  test.each([
    ['a valid take', () => launchAndSing()],
    ['a partly valid take', singWithoutGlides],
    ['a take with no figure', () => launchAndSing({ singer: { silentSteps: SUNG_STEPS } })],
    ['a saved intake', () => openSavedResult()],
  ])('for %s', async (_, openResult) => {
    await openResult();

    expect(screen.getByText(NOTICE)).toBeVisible();
  });
});

describe('a take with silent glides', () => {
  test('check 5: the range is marked invalid, has no numbers, and Retry is offered', async () => {
    await singWithoutGlides();

    expect(screen.getByRole('button', { name: /^Your range: Not measured/ })).toBeOnTheScreen();
    expect(screen.queryByText(/\d+ semitones/)).toBeNull();
    expect(screen.getAllByText(/^Too quiet/)).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('is completed by a Retry of the two glides', async () => {
    const app = await singWithoutGlides();

    await pressButton('Retry');
    expect(screen.getByLabelText('Step 1 of 2')).toBeOnTheScreen();
    await app.playTake();

    expect(screen.getByRole('button', { name: /^Your range: A2 to C5/ })).toBeOnTheScreen();
  });

  test('is shown again when its Retry is cancelled', async () => {
    await singWithoutGlides();
    await pressButton('Retry');

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: /^Accuracy: \d+¢/ })).toBeOnTheScreen();
  });

  test('is saved when a new take is started in its place', async () => {
    await singWithoutGlides();

    await pressButton('Start a new take');
    await pressButton('Back');

    expect(screen.getByText('No range this time')).toBeOnTheScreen();
  });
});

test('a take with no figure offers only a new take once a write of its retry has failed', async () => {
  const app = await launchAndSing({ singer: { silentSteps: SUNG_STEPS } });
  app.services.files.failOnce('append');
  await pressButton('Retry');
  await app.playTake();

  await pressButton('Back to result');

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Start a new take' })).toBeOnTheScreen();
});

describe('leaving Result', () => {
  test.each(['Save', 'Back'])('by %s stores the intake', async buttonName => {
    await launchAndSing();

    await pressButton(buttonName);

    expect(screen.getByRole('button', { name: HOME_RANGE })).toBeOnTheScreen();
  });

  test('by a double tap on Save stores one intake', async () => {
    const { services } = await launchAndSing();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime();

    expect(services.keyValueStore.entries.size).toBe(1);
  });

  test('by Save reaches Home although another action is pressed during a slow write', async () => {
    const { services } = await launchAndSing();
    services.keyValueStore.suspend('writeMany');
    await pressButton('Save');

    await pressButton('Find songs');
    services.keyValueStore.clearFaults();
    await advanceTime();

    expect(screen.getByRole('button', { name: HOME_RANGE })).toBeOnTheScreen();
  });

  test('by Discard leaves no trace', async () => {
    const { services } = await launchAndSing();

    await pressButton('Discard');
    await pressButton('Discard intake');

    expect(screen.getByText('No intakes yet')).toBeOnTheScreen();
    expect(services.keyValueStore.entries.size).toBe(0);
  });

  test('by killing the app keeps the intake', async () => {
    const app = await launchAndSing();

    await app.restart();

    expect(screen.getByRole('button', { name: HOME_RANGE })).toBeOnTheScreen();
  });

  test('is refused by a failed write, and a second Save succeeds', async () => {
    const { services } = await launchAndSing();
    services.keyValueStore.failOnce('writeMany');

    await pressButton('Save');
    expect(screen.getByText('The intake is not saved yet')).toBeOnTheScreen();
    await pressButton('Save');

    expect(screen.getByRole('button', { name: HOME_RANGE })).toBeOnTheScreen();
  });
});

describe('the Android back button', () => {
  const pressBackButton = mockBackButton();

  test('saves the intake on Result', async () => {
    await launchAndSing();

    await pressBackButton();

    expect(screen.getByRole('button', { name: HOME_RANGE })).toBeOnTheScreen();
  });

  test('returns from a Retry to the earlier result', async () => {
    await singWithoutGlides();
    await pressButton('Retry');

    await pressBackButton();

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });
});

test('an intake whose Result fails to render is saved by Try again', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const renderTrace = jest.spyOn(traceCardModule, 'TraceCard').mockImplementation(() => {
    throw new Error('TraceCard failed on demand');
  });
  await launchAndSing();
  renderTrace.mockRestore();

  await pressButton('Try again');
  await advanceTime();

  expect(screen.getByRole('button', { name: HOME_RANGE })).toBeOnTheScreen();
});

test('pressing a figure explains it', async () => {
  await openSavedResult();

  await pressButton(/^Stability/);

  expect(screen.getByText(/How much your held note wandered/)).toBeOnTheScreen();
});

test('a vowel without vibrato shows "none detected"', async () => {
  await openSavedResult(buildIntakeDraft({ vibratoRateHz: null, vibratoExtentCents: null }));

  expect(screen.getByText('none detected')).toBeOnTheScreen();
});

test('a range under an octave is said not to hold the scale', async () => {
  await openSavedResult(buildIntakeDraft({ lowestMidi: 52, highestMidi: 60 }));

  expect(screen.getByText(/Your range is under an octave/)).toBeOnTheScreen();
});

test('a saved intake can be deleted from its result', async () => {
  await openSavedResult();

  await pressButton('Delete intake');
  await pressButton('Delete');

  expect(screen.getByText('No intakes yet')).toBeOnTheScreen();
});

describe('the tag', () => {
  async function typeTag(text: string) {
    await pressButton('Add a tag');
    fireEvent.changeText(screen.getByLabelText('Tag'), text);
    await pressButton('Set tag');
  }

  test('chosen on Result is saved with the intake', async () => {
    await launchAndSing();
    await pressElement(screen.getByRole('checkbox', { name: 'after practice' }));

    await pressButton('Save');
    await pressButton(HOME_RANGE);

    expect(screen.getByRole('checkbox', { name: 'after practice' })).toBeChecked();
  });

  test('typed in another letter case and with spaces selects the known tag', async () => {
    await openSavedResult();

    await typeTag('  Before   PRACTICE ');

    expect(screen.getByRole('checkbox', { name: 'before practice' })).toBeChecked();
  });

  test('is refused over 30 characters, and the typed text stays', async () => {
    await openSavedResult();

    await typeTag('x'.repeat(31));

    expect(screen.getByText('A tag can have at most 30 characters.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('x'.repeat(31))).toBeOnTheScreen();
  });

  test('that is refused has its error announced', async () => {
    await openSavedResult();

    await typeTag(' ');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Type a tag first.',
    );
  });

  test('is cleared by a second press', async () => {
    await openSavedResult(buildIntakeDraft({ tag: 'morning' }));

    await pressElement(screen.getByRole('checkbox', { name: 'morning' }));

    expect(screen.getByRole('checkbox', { name: 'morning' })).not.toBeChecked();
  });
});
