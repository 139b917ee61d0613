import { getMovingAverage, getPercentiles, getStandardDeviation } from './statistics';

test('percentiles sort numerically and interpolate', () => {
  expect(getPercentiles([100, 9, 20, 10], [0, 50, 100])).toEqual([9, 15, 100]);
});

test('the standard deviation is that of the population', () => {
  expect(getStandardDeviation([2, 4, 4, 4, 5, 5, 7, 9])).toBe(2);
});

test('a moving average over one period cancels an oscillation, also at the ends', () => {
  const period = 15.4;
  const values = Array.from({ length: 60 }, (_, index) => Math.sin((2 * Math.PI * index) / period));

  expect(Math.max(...getMovingAverage(values, period).map(Math.abs))).toBeLessThan(0.01);
});

test('a moving average wider than its values is their mean', () => {
  expect(getMovingAverage([1, 2, 6], 10)).toEqual([3, 3, 3]);
});
