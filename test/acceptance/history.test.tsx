import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { createErrorFault, createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { buildIntakeDraftWithoutRange } from '../../dev/sampleData/builders';
import { createSampleHistory } from '../../dev/sampleData/sampleHistory';
import { advanceTime, pressButton, pressElement, renderApp } from '../support/renderApp';
import { closeDevices } from '../sync/testDevice';
import {
  buildIntakeOn,
  getRow,
  openHistory,
  openSignedInHistory,
  selectIntakes,
} from './historySupport';

const NO_RANGE = { lowestMidi: null, highestMidi: null, comfortableKey: null };

afterEach(closeDevices);

function listRowDays(): number[] {
  return screen
    .queryAllByText(/^\d+ Mar 2024, 12:00/)
    .map(element => parseInt(element.props.children[0], 10));
}

function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

function getChart() {
  return screen.getByRole('adjustable');
}

async function runAccessibilityAction(element: ReturnType<typeof getRow>, actionName: string) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

function pressRadio(name: string) {
  return pressElement(screen.getByRole('radio', { name }));
}

async function deleteIntake(day: number) {
  await runAccessibilityAction(getRow(day), 'delete');
  await pressButton('Delete');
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

describe('deleting', () => {
  const intakes = [buildIntakeOn(1), buildIntakeOn(2)];

  test('a confirmed deletion survives a restart', async () => {
    const app = await openHistory({ intakes });
    await deleteIntake(1);

    await app.restart();
    await app.openDrawerItem('History');

    expect(listRowDays()).toEqual([2]);
  });

  test('Cancel keeps the intake', async () => {
    await openHistory({ intakes });
    await runAccessibilityAction(getRow(1), 'delete');

    await pressButton('Cancel');

    expect(listRowDays()).toEqual([2, 1]);
  });

  test('Edit gives each row a visible delete button', async () => {
    await openHistory({ intakes });
    await pressButton('Edit the list');

    await pressButton('Delete the intake of 2 Mar 2024, 12:00');
    await pressButton('Delete');

    expect(listRowDays()).toEqual([1]);
  });

  test('a failed write keeps the row and says so', async () => {
    const app = await openHistory({ intakes });
    app.services.keyValueStore.failAlways('writeMany');
    app.services.keyValueStore.failAlways('removeMany');

    await deleteIntake(1);

    expectText('The intake was not deleted');
    expect(listRowDays()).toEqual([2, 1]);
  });

  test('deleting the last intake shows the empty state', async () => {
    await openHistory({ intakes: [intakes[0]] });

    await deleteIntake(1);

    expectText('Nothing here yet');
  });
});

describe('selecting', () => {
  const intakes = [1, 2, 3].map(day => buildIntakeOn(day, { tag: `day ${day}` }));
  const getCompareButton = () => screen.getByRole('button', { name: /two selected intakes/ });

  test('is not offered with one intake', async () => {
    await openHistory({ intakes: [intakes[0]] });

    expect(screen.queryByRole('button', { name: 'Compare' })).toBeNull();
  });

  test('one selected intake cannot be compared', async () => {
    await openHistory({ intakes });

    await selectIntakes(1);

    expect(getCompareButton()).toBeDisabled();
  });

  test('a third intake replaces the second', async () => {
    await openHistory({ intakes });

    await selectIntakes(1, 2, 3);

    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([
      getRow(3, 'checkbox'),
      getRow(1, 'checkbox'),
    ]);
  });

  test('a selection outlasts a change of filter', async () => {
    await openHistory({ intakes });
    await selectIntakes(1);

    await pressRadio('day 2');
    await pressElement(getRow(2, 'checkbox'));

    expect(getCompareButton()).toBeEnabled();
  });

  test('an intake that another device deletes leaves the selection', async () => {
    const { deleteOnOtherDevice } = await openSignedInHistory(intakes);
    await selectIntakes(1, 2);

    await deleteOnOtherDevice(intakes[0]);

    expectText('Select one more');
  });

  test("Android's back button leaves the selection, and then History", async () => {
    const handlers: (() => boolean | null | undefined)[] = [];
    const spy = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
      handlers.unshift(handler as () => boolean);
      return { remove: () => handlers.splice(handlers.indexOf(handler as () => boolean), 1) };
    });
    async function pressBack() {
      await act(async () => handlers.some(handler => handler()));
      await advanceTime();
    }
    await openHistory({ intakes });
    await selectIntakes(1);

    await pressBack();
    expect(getRow(1)).toBeOnTheScreen();

    await pressBack();
    expectText('Your progress');
    spy.mockRestore();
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
