import type { ApiTransport } from '../../../src/services';
import { API_PATH, SOCKET_TOKEN_PARAMETER } from '../paths';

/** Reaches the account server through the preview server's proxy. */
export function createBrowserTransport(): ApiTransport {
  return {
    httpConfig: { baseURL: API_PATH },
    openSocket(path, token, listener) {
      const url = new URL(API_PATH + path, `ws://${location.host}`);
      url.searchParams.set(SOCKET_TOKEN_PARAMETER, token);
      const socket = new WebSocket(url);
      socket.onopen = () => listener.onOpen();
      socket.onmessage = event => listener.onMessage(event.data);
      socket.onclose = () => listener.onClose();
      return () => {
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
