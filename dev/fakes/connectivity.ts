import type { Connectivity } from '../../src/services';

export interface FakeConnectivity extends Connectivity {
  readonly isConnected: boolean;
  setConnected(isConnected: boolean): void;
}

export function createFakeConnectivity(isInitiallyConnected = true): FakeConnectivity {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = isInitiallyConnected;
  return {
    get isConnected() {
      return isConnected;
    },
    setConnected(value) {
      if (value !== isConnected) {
        isConnected = value;
        [...listeners].forEach(listener => listener(value));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      Promise.resolve().then(() => listeners.has(listener) && listener(isConnected));
      return () => listeners.delete(listener);
    },
  };
}
