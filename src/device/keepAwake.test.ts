import { keepAwake } from './keepAwake';

let mockIsAwake = false;

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: () => (mockIsAwake = true),
  deactivateKeepAwake: () => (mockIsAwake = false),
}));

it('keeps the screen awake when enabled', () => {
  keepAwake.setEnabled(true);

  expect(mockIsAwake).toBe(true);
});

it('releases the screen after one call, however often it was enabled', () => {
  keepAwake.setEnabled(true);
  keepAwake.setEnabled(true);

  keepAwake.setEnabled(false);

  expect(mockIsAwake).toBe(false);
});
