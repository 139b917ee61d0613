import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../services';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL from the moment that it has a listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      // NetInfo also reports changes of network type and signal strength.
      return NetInfo.addEventListener(state => {
        // An unknown state (null) must not prevent requests.
        const isConnected = state.isConnected ?? true;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
