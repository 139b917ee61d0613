import { screen, within } from '@testing-library/react-native';
import { createErrorFault, createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { buildIntakeDraftWithoutRange } from '../../dev/sampleData/builders';
import { createSampleHistory } from '../../dev/sampleData/sampleHistory';
import { pressButton, pressElement, renderApp } from '../support/renderApp';
import { closeDevices } from '../sync/testDevice';
import { expectText } from './expectText';
import {
  buildIntakeOn,
  deleteIntake,
  getRow,
  listRowDays,
  openHistory,
  openSignedInHistory,
  pressRadio,
  runAccessibilityAction,
} from './historySupport';

const NO_RANGE = { lowestMidi: null, highestMidi: null, comfortableKey: null };

afterEach(closeDevices);

function getChart() {
  return screen.getByRole('adjustable');
}

describe('with no intakes', () => {
  test('check 2: a fresh install shows the empty History and has no records', async () => {
    const app = await openHistory({});

    expectText('Nothing here yet');
    expect([...app.services.keyValueStore.entries.keys()]).toEqual([]);
  });

  test('the empty state starts an intake', async () => {
    await openHistory({});

    await pressButton('Start intake');

    expectText('Get ready');
  });
});

describe('the list', () => {
  test('is newest first', async () => {
    await openHistory({ intakes: [2, 9, 5].map(day => buildIntakeOn(day)) });

    expect(listRowDays()).toEqual([9, 5, 2]);
  });

  test('a row shows the range, tag, date and key', async () => {
    await openHistory({ intakes: [buildIntakeOn(1, { tag: 'morning' })] });

    expect(getRow(1)).toHaveTextContent(/A2 – A4morning1 Mar 2024, 12:00 · G major/);
  });

  test('a row without a range says so', async () => {
    await openHistory({ intakes: [buildIntakeOn(1, NO_RANGE)] });

    expect(within(getRow(1)).getByText('No range')).toBeOnTheScreen();
  });

  test('notes follow the flats setting', async () => {
    const intakes = [buildIntakeOn(1, { lowestMidi: 46 })];
    await openHistory({ intakes, settings: { accidentals: 'flat' } });

    expectText('B♭2 – A4');
  });

  test('a row from another A4 is converted, and says so', async () => {
    await openHistory({ intakes: [buildIntakeOn(1, { a4Hz: 415 })] });

    expectText('G♯2 – G♯4');
    expectText('Converted from A4 = 415 Hz');
  });

  test('a row that the server rejected is marked as not synced', async () => {
    const intakes = [buildIntakeOn(1), buildIntakeOn(2)];
    const api = createFakeApi();
    api.addFault(createErrorFault(400, 'invalid_request'), {
      route: `PUT /intakes/${intakes[0].id}`,
    });

    await openSignedInHistory(intakes, api);

    expect(getRow(1)).toHaveTextContent(/Not synced/);
    expect(getRow(2)).not.toHaveTextContent(/Not synced/);
  });

  test('a row opens its result', async () => {
    await openHistory({ intakes: [buildIntakeOn(1), buildIntakeOn(2, { highestMidi: 72 })] });

    await pressElement(getRow(1));

    expectText('24 semitones');
  });

  test('mounts only some of 2,000 rows', async () => {
    await openHistory({ intakes: createSampleHistory(2000) });

    expectText('2,000 intakes');
    expect(screen.getAllByText(/ · .+ major$/).length).toBeLessThan(100);
  });
});

describe('the chart', () => {
  const intakes = [
    buildIntakeOn(1, { highestMidi: 67, accuracyCents: 15 }),
    buildIntakeOn(2, NO_RANGE),
    buildIntakeOn(3, { highestMidi: 72, accuracyCents: 6 }),
  ];

  test('has a text equivalent', async () => {
    await openHistory({ intakes });

    expect(getChart()).toHaveAccessibleName(
      'Range over 3 intakes. Highest note: from G4 to C5. Lowest note: from A2 to A2.',
    );
  });

  test('switches to accuracy', async () => {
    await openHistory({ intakes });

    await pressRadio('Accuracy');

    expect(getChart()).toHaveAccessibleName(/from 15 cents to 6 cents/);
  });

  test('a screen reader steps to a point, whose missing figures read as not measured', async () => {
    await openHistory({ intakes });

    await runAccessibilityAction(getChart(), 'decrement');

    expect(getChart()).toHaveAccessibilityValue({
      text: '2 Mar 2024, 12:00. Highest note: not measured. Lowest note: not measured.',
    });
  });

  test('says why it is empty when no intake has a range', async () => {
    await openHistory({ intakes: [buildIntakeDraftWithoutRange()] });

    expectText(/No range has been measured/);
  });
});

describe('the tag filter', () => {
  const intakes = [
    buildIntakeOn(1, { tag: ' Before  Practice ' }),
    buildIntakeOn(2, { tag: 'morning' }),
    buildIntakeOn(3, { tag: 'before practice' }),
    buildIntakeOn(4),
  ];

  test('offers one chip for tags that differ in case and spaces', async () => {
    await openHistory({ intakes });

    expect(screen.getAllByRole('radio', { name: /before\s+practice/i })).toHaveLength(1);
  });

  test('narrows the list and the chart to every spelling of the tag', async () => {
    await openHistory({ intakes });

    await pressRadio('before practice');

    expect(listRowDays()).toEqual([3, 1]);
    expect(getChart()).toHaveAccessibleName(/over 2 intakes/);
  });

  test('clears when its last intake is deleted', async () => {
    await openHistory({ intakes });
    await pressRadio('morning');

    await deleteIntake(2);

    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
    expect(listRowDays()).toEqual([4, 3, 1]);
  });

  test('stays cleared when its tag is used again', async () => {
    await openHistory({ intakes: [buildIntakeOn(1, { tag: 'after practice' }), buildIntakeOn(2)] });
    await pressRadio('after practice');
    await deleteIntake(1);

    await pressElement(getRow(2));
    await pressElement(screen.getByRole('checkbox', { name: 'after practice' }));
    await pressButton('Back');

    expect(screen.getByRole('radio', { name: 'after practice' })).not.toBeChecked();
  });
});

describe("Home's progress card", () => {
  test('describes the recent range against the current A4', async () => {
    await renderApp({ intakes: [buildIntakeOn(1, { a4Hz: 415 }), buildIntakeOn(2)] });

    expect(screen.getByRole('button', { name: /^Your progress/ })).toHaveAccessibleName(
      /Highest note: from G sharp 4 to A4/,
    );
  });

  test('asks for a second intake when there is one', async () => {
    await renderApp({ intakes: [buildIntakeOn(1)] });

    expectText(/Once two intakes have a range/);
  });

  test('opens History', async () => {
    await renderApp({ intakes: [buildIntakeOn(1)] });

    await pressButton(/^Your progress/);

    expect(getRow(1)).toBeOnTheScreen();
  });
});
