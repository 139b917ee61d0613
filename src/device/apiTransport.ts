import type { ApiTransport } from '../services';

/** Replaced with AMBITUS_API_URL in release bundles by scripts/babel/inlineApiUrl.js. */
declare const __RELEASE_API_URL__: string;

/** React Native's WebSocket takes handshake headers as a third argument; the DOM type lacks it. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function getApiUrl(): string {
  return __DEV__ ? 'http://localhost:8080' : __RELEASE_API_URL__;
}

/** `apiUrl` is an HTTP or HTTPS base URL without a trailing slash. */
export function createApiTransport(apiUrl: string): ApiTransport {
  const socketBaseUrl = apiUrl.replace(/^http/, 'ws');

  return {
    httpConfig: { baseURL: apiUrl },

    openSocket(path, token, listener) {
      const socket = new (WebSocket as NativeWebSocketConstructor)(
        socketBaseUrl + path,
        undefined,
        {
          headers: { Authorization: `Bearer ${token}` },
        },
      );
      socket.onopen = () => listener.onOpen();
      socket.onmessage = event => listener.onMessage(event.data);
      // React Native follows every error event with a close event.
      socket.onclose = () => listener.onClose();

      return () => {
        // On Android, close() has no effect on a socket that is still connecting.
        socket.onopen = () => socket.close();
        socket.onmessage = null;
        socket.onclose = null;
        if (socket.readyState === WebSocket.OPEN) {
          socket.close();
        }
      };
    },
  };
}
