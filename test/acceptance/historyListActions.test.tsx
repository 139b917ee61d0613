import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressButton, pressElement } from '../support/renderApp';
import { closeDevices } from '../sync/testDevice';
import { mockBackButton } from './backButton';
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
  selectIntakes,
} from './historySupport';

afterEach(closeDevices);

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

  test('is announced to a screen reader', async () => {
    await openHistory({ intakes });

    await selectIntakes(1);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Select one more');
  });

  describe('on Android', () => {
    const pressBack = mockBackButton();

    test('the back button leaves the selection, and then History', async () => {
      await openHistory({ intakes });
      await selectIntakes(1);

      await pressBack();
      expect(getRow(1)).toBeOnTheScreen();

      await pressBack();
      expectText('Your progress');
    });
  });
});
