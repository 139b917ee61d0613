import { getRetrySteps } from './retrySteps';

test('a retry records the invalid steps in the order of a take', () => {
  expect(getRetrySteps({ phrase: 'tooShort', vowel: 'tooQuiet' })).toEqual(['vowel', 'phrase']);
});

test('a retry measures the room again when noise was the cause', () => {
  expect(getRetrySteps({ glideUp: 'tooNoisy' })).toEqual(['silence', 'glideUp']);
});
