import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

function collectReports(states: (boolean | null)[]): boolean[] {
  const reports: boolean[] = [];
  createConnectivity().subscribe(isConnected => reports.push(isConnected));
  const [emitState] = netInfo.addEventListener.mock.calls[0];
  // Without the reachability poll, iOS always reports isInternetReachable as false.
  states.forEach(isConnected =>
    emitState({ isConnected, isInternetReachable: false } as NetInfoState),
  );
  return reports;
}

beforeEach(() => jest.resetAllMocks());

it('turns off the reachability poll before any subscription', () => {
  createConnectivity();

  const [configuration] = netInfo.configure.mock.calls[0];
  expect(configuration.reachabilityShouldRun?.()).toBe(false);
});

it('reports the first state and each change', () => {
  expect(collectReports([false, true, false])).toEqual([false, true, false]);
});

it('does not repeat an unchanged state', () => {
  expect(collectReports([true, true])).toEqual([true]);
});

it('reports an unknown state as connected', () => {
  expect(collectReports([null])).toEqual([true]);
});

it('unsubscribes', () => {
  const removeListener = jest.fn();
  netInfo.addEventListener.mockReturnValue(removeListener);

  createConnectivity().subscribe(jest.fn())();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
