import axios, { AxiosError, type AxiosAdapter } from 'axios';
import type { ApiTransport } from '../../src/services';
import type { FakeConnectivity } from './connectivity';

const rejectRequest: AxiosAdapter = config =>
  Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

/** Every request fails with a network error, and every socket closes without opening. */
export function createUnreachableTransport(): ApiTransport {
  return {
    httpConfig: { adapter: rejectRequest },
    openSocket(_path, _token, listener) {
      let isClosed = false;
      Promise.resolve().then(() => isClosed || listener.onClose());
      return () => {
        isClosed = true;
      };
    },
  };
}

/** Wraps `transport` so that its requests fail and its sockets close while `connectivity` is off. */
export function bindToConnectivity(
  transport: ApiTransport,
  connectivity: FakeConnectivity,
): ApiTransport {
  const sendRequest = axios.getAdapter(transport.httpConfig.adapter ?? axios.defaults.adapter);
  return {
    httpConfig: {
      ...transport.httpConfig,
      adapter: config => (connectivity.isConnected ? sendRequest(config) : rejectRequest(config)),
    },
    openSocket(path, token, listener) {
      if (!connectivity.isConnected) {
        return createUnreachableTransport().openSocket(path, token, listener);
      }
      const unsubscribe = connectivity.subscribe(isConnected => {
        if (!isConnected) {
          closeSocket();
          reportClose();
        }
      });
      const closeSocket = transport.openSocket(path, token, {
        onOpen: () => listener.onOpen(),
        onMessage: message => listener.onMessage(message),
        onClose: reportClose,
      });

      function reportClose() {
        unsubscribe();
        listener.onClose();
      }

      return () => {
        unsubscribe();
        closeSocket();
      };
    },
  };
}
