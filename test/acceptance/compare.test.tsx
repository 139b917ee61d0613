import { screen } from '@testing-library/react-native';
import type { IntakeDraft, Settings } from '../../src/records/types';
import { pressButton } from '../support/renderApp';
import { closeDevices } from '../sync/testDevice';
import { expectText } from './expectText';
import {
  buildIntakeOn,
  getRow,
  openHistory,
  openSignedInHistory,
  selectIntakes,
} from './historySupport';

const COMPARE_BUTTON = 'Compare the two selected intakes';

afterEach(closeDevices);

/** Selects the later intake first, so that the order on Compare cannot come from the selection. */
async function openCompare(
  earlier: Partial<IntakeDraft>,
  later: Partial<IntakeDraft>,
  settings?: Partial<Settings>,
) {
  await openHistory({ intakes: [buildIntakeOn(1, earlier), buildIntakeOn(2, later)], settings });
  await selectIntakes(2, 1);
  await pressButton(COMPARE_BUTTON);
}

function getTableRow(label: string) {
  return screen.getByLabelText(new RegExp(`^${label}\\. Earlier`));
}

test('check 8: two intakes selected in History show their semitone deltas', async () => {
  await openCompare({ lowestMidi: 46, highestMidi: 69.1 }, { lowestMidi: 45.2, highestMidi: 72.3 });

  expectText('+4 semitones');
  expect(getTableRow('Highest')).toHaveTextContent(/A4\+10¢C5\+30¢\+3 st320¢ higher/);
  expect(getTableRow('Lowest')).toHaveTextContent(/A♯20¢A2\+20¢−1 st80¢ lower/);
});

test('a narrower range has a negative delta', async () => {
  await openCompare({ highestMidi: 69 }, { highestMidi: 68 });

  expectText('−1 semitone');
});

test('the keyboards are described, the earlier one first', async () => {
  await openCompare({ tag: 'before practice' }, { highestMidi: 72 });

  expect(screen.getAllByRole('img').map(image => image.props['aria-label'])).toEqual([
    'Earlier: 1 Mar 2024, 12:00 · before practice. A2 to A4',
    'Later: 2 Mar 2024, 12:00. A2 to C5',
  ]);
});

test('a row is read aloud without abbreviations', async () => {
  await openCompare({ highestMidi: 69 }, { highestMidi: 70.01 });

  expect(getTableRow('Highest')).toHaveAccessibleName(
    'Highest. Earlier: A4, 0 cents. Later: A sharp 4, +1 cent. Change: +1 semitone, 101 cents higher',
  );
});

test('the same frequencies measured against different A4s are no progress', async () => {
  await openCompare({ a4Hz: 440 }, { a4Hz: 415, lowestMidi: 46.013, highestMidi: 70.013 });

  expectText('Same range');
  expect(getTableRow('Highest')).toHaveTextContent(/same note$/);
});

test('a conversion between A4s is explained', async () => {
  await openCompare({ a4Hz: 415 }, { a4Hz: 440 }, { a4Hz: 442 });

  expectText('Notes are shown at A4 = 442 Hz');
  expectText(/measured at 415 and 440 Hz/);
});

test('a missing range gives its reason and no delta, and the other figures still compare', async () => {
  await openCompare(
    { accuracyCents: 14 },
    { accuracyCents: 9, lowestMidi: null, highestMidi: null, comfortableKey: null },
  );

  expectText('No range to compare');
  expect(getTableRow('Highest')).toHaveTextContent(/–Needs both slides$/);
  expect(getTableRow('Accuracy')).toHaveTextContent(/−5¢closer$/);
});

test('notes follow the flats setting', async () => {
  await openCompare({ highestMidi: 70 }, {}, { accidentals: 'flat' });

  expect(getTableRow('Highest')).toHaveTextContent(/B♭4/);
});

test('an intake that another device deletes ends the comparison', async () => {
  const intakes = [buildIntakeOn(1), buildIntakeOn(2)];
  const { deleteOnOtherDevice } = await openSignedInHistory(intakes);
  await selectIntakes(1, 2);
  await pressButton(COMPARE_BUTTON);

  await deleteOnOtherDevice(intakes[1]);
  expectText('An intake is gone');

  await pressButton('Back to History');
  expect(getRow(1)).toBeOnTheScreen();
});
