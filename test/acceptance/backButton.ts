import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { advanceTime } from '../support/renderApp';

type BackListener = () => boolean | null | undefined;

/** Gives the tests of the enclosing `describe` Android's back button. Returns its press. */
export function mockBackButton(): () => Promise<void> {
  let listeners: BackListener[];
  let spy: jest.SpyInstance;

  beforeEach(() => {
    listeners = [];
    spy = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, listener) => {
      // Android calls the newest listener first.
      listeners.unshift(listener as BackListener);
      return { remove: () => (listeners = listeners.filter(other => other !== listener)) };
    });
  });
  afterEach(() => spy.mockRestore());

  return async () => {
    await act(async () => listeners.some(listener => listener()));
    await advanceTime();
  };
}
