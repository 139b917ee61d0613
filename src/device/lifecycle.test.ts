import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

jest.mock('react-native', () => ({ AppState: { addEventListener: jest.fn() } }));

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => jest.resetAllMocks());

it.each(['active', 'inactive', 'background'] as const)('reports %s', state => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  addEventListener.mock.calls[0][1](state);

  expect(listener).toHaveBeenCalledWith(state);
});

it.each(['unknown', 'extension'] as const)('ignores %s', state => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  addEventListener.mock.calls[0][1](state);

  expect(listener).not.toHaveBeenCalled();
});

it('unsubscribes', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValue({ remove });

  lifecycle.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalledTimes(1);
});
