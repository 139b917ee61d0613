import { buildIntakeDraft, buildIntakeDraftWithoutRange } from '../../dev/sampleData/builders';
import { createSampleHistory } from '../../dev/sampleData/sampleHistory';
import { createHistoryPoints, MAX_POINT_COUNT } from './historyPoints';

function buildIntakes(count: number, highestMidi: number) {
  return Array.from({ length: count }, () => buildIntakeDraft({ highestMidi }));
}

test('no intakes give no points', () => {
  expect(createHistoryPoints([], 440)).toEqual([]);
});

test('points run from the oldest intake to the newest', () => {
  const intakes = [72, 70, 69].map(highestMidi => buildIntakeDraft({ highestMidi }));

  expect(createHistoryPoints(intakes, 440).map(point => point.highestMidi)).toEqual([69, 70, 72]);
});

test('pitches are converted to the given A4', () => {
  const [point] = createHistoryPoints([buildIntakeDraft({ highestMidi: 69, a4Hz: 415 })], 440);

  expect(point.highestMidi).toBeCloseTo(67.99, 2);
});

test('a missing range leaves the accuracy of its point', () => {
  const [point] = createHistoryPoints([buildIntakeDraftWithoutRange({ accuracyCents: 9 })], 440);

  expect(point).toMatchObject({ highestMidi: null, lowestMidi: null, accuracyCents: 9 });
});

test.each([50, 51, 199, 2000, 2001])('%i intakes fit the point limit, and none is lost', count => {
  const points = createHistoryPoints(createSampleHistory(count), 440);

  expect(points.length).toBeLessThanOrEqual(MAX_POINT_COUNT);
  expect(points.reduce((sum, point) => sum + point.intakeCount, 0)).toBe(count);
});

test('a point of several intakes is their mean', () => {
  const intakes = [...buildIntakes(1, 72), ...buildIntakes(99, 69)];

  expect(createHistoryPoints(intakes, 440).at(-1)?.highestMidi).toBe(70.5);
});

test('a mean leaves missing figures out', () => {
  const intakes = [buildIntakeDraftWithoutRange(), ...buildIntakes(99, 69)];

  expect(createHistoryPoints(intakes, 440).at(-1)?.highestMidi).toBe(69);
});

test('a point of several intakes spans their times', () => {
  const intakes = createSampleHistory(100);

  expect(createHistoryPoints(intakes, 440).at(-1)).toMatchObject({
    firstCreatedAt: intakes[1].createdAt,
    lastCreatedAt: intakes[0].createdAt,
  });
});
