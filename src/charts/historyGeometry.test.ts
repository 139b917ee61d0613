import fc from 'fast-check';
import { findNearestIndex, layOutHistory, type HistoryMetric } from './historyGeometry';
import type { HistoryPoint } from './historyPoints';

const SIZE = { width: 280, height: 150 };

/** One point per highest note, an octave above its lowest. Null is an intake without a range. */
function buildPoints(highestNotes: (number | null)[], accuracyCents = 8): HistoryPoint[] {
  return highestNotes.map(highestMidi => ({
    firstCreatedAt: '2025-05-03T09:30:00.000Z',
    lastCreatedAt: '2025-05-03T09:30:00.000Z',
    intakeCount: 1,
    highestMidi,
    lowestMidi: highestMidi === null ? null : highestMidi - 12,
    accuracyCents,
  }));
}

function layOut(points: HistoryPoint[], metric: HistoryMetric = 'range') {
  return layOutHistory(points, metric, SIZE)!;
}

function countSubpaths(path: string): number {
  return path.split('M').length - 1;
}

test('there is no chart when no point has the figure', () => {
  expect(layOutHistory(buildPoints([null, null]), 'range', SIZE)).toBeNull();
});

test('a single point is centred', () => {
  expect(layOut(buildPoints([69])).pointXs).toEqual([SIZE.width / 2]);
});

test('a higher note is drawn higher', () => {
  const [lower, higher] = layOut(buildPoints([69, 72])).series[0].dots;

  expect(higher.y).toBeLessThan(lower.y);
});

test('a point on a C lies on that grid line', () => {
  const { series, marks } = layOut(buildPoints([72]));

  expect(marks).toContainEqual({ label: 'C5', y: series[0].dots[0].y });
});

test('a missing figure splits the line and the area', () => {
  const { series, areaPath } = layOut(buildPoints([69, 70, null, 71, 72]));

  expect([series[0].linePath, areaPath].map(countSubpaths)).toEqual([2, 2]);
});

test('a dense line keeps only the dots of points between gaps', () => {
  const { series } = layOut(buildPoints([...Array(40).fill(69), null, 70, null]));

  expect(series[0].dots).toEqual([series[0].positions[41]]);
});

test.each([
  [0, ['0¢', '5¢', '10¢']],
  [23, ['0¢', '15¢', '30¢']],
])('the accuracy axis for %i cents is %j', (cents, expectedLabels) => {
  const { marks } = layOut(buildPoints([69], cents), 'accuracy');

  expect(marks.map(mark => mark.label)).toEqual(expectedLabels);
});

test('every position lies inside the plot', () => {
  const notes = fc.array(fc.double({ min: 45, max: 96, noNaN: true }), { minLength: 1 });
  fc.assert(
    fc.property(notes, highestNotes =>
      layOut(buildPoints(highestNotes))
        .series.flatMap(series => series.dots)
        .every(({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height),
    ),
  );
});

test.each([
  [-30, 0],
  [54, 1],
  [400, 2],
])('a touch at x = %i picks point %i', (x, expectedIndex) => {
  expect(findNearestIndex([10, 50, 90], x)).toBe(expectedIndex);
});
