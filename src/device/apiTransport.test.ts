import { createApiTransport, getApiUrl } from './apiTransport';

/** React Native's WebSocket as on Android, where close() does nothing while it is connecting. */
class FakeWebSocket {
  static readonly OPEN = 1;
  static latest: FakeWebSocket;

  readyState = 0;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: (() => void) | null = null;

  constructor(
    readonly url: string,
    readonly protocols: undefined,
    readonly options: unknown,
  ) {
    FakeWebSocket.latest = this;
  }

  completeHandshake() {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen?.();
  }

  disconnect() {
    this.readyState = 3;
    this.onclose?.();
  }

  close() {
    if (this.readyState === FakeWebSocket.OPEN) {
      this.disconnect();
    }
  }
}

function openSocket(apiUrl = 'https://example.com') {
  const listener = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  const closeSocket = createApiTransport(apiUrl).openSocket('/events', 'token', listener);
  return { listener, closeSocket, socket: FakeWebSocket.latest };
}

beforeAll(() => {
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});

describe('getApiUrl', () => {
  it('is the local server in a debug build', () => {
    Object.assign(globalThis, { __DEV__: true, __RELEASE_API_URL__: 'https://example.com' });

    expect(getApiUrl()).toBe('http://localhost:8080');
  });

  it('is the inlined URL in a release build', () => {
    Object.assign(globalThis, { __DEV__: false, __RELEASE_API_URL__: 'https://example.com' });

    expect(getApiUrl()).toBe('https://example.com');
  });
});

describe('httpConfig', () => {
  it('has the API URL as its base', () => {
    expect(createApiTransport('https://example.com').httpConfig).toEqual({
      baseURL: 'https://example.com',
    });
  });
});

describe('openSocket', () => {
  it.each([
    ['https://example.com/api', 'wss://example.com/api/events'],
    ['http://localhost:8080', 'ws://localhost:8080/events'],
  ])('for %s connects to %s', (apiUrl, expectedUrl) => {
    expect(openSocket(apiUrl).socket.url).toBe(expectedUrl);
  });

  it('sends the token in the Authorization header', () => {
    expect(openSocket().socket.options).toEqual({ headers: { Authorization: 'Bearer token' } });
  });

  it('reports the handshake', () => {
    const { listener, socket } = openSocket();

    socket.completeHandshake();

    expect(listener.onOpen).toHaveBeenCalledTimes(1);
  });

  it('passes on the text of a message', () => {
    const { listener, socket } = openSocket();

    socket.onmessage?.({ data: '{"type":"changed"}' });

    expect(listener.onMessage).toHaveBeenCalledWith('{"type":"changed"}');
  });

  it('reports a failed connection attempt as closed', () => {
    const { listener, socket } = openSocket();

    socket.disconnect();

    expect(listener.onClose).toHaveBeenCalledTimes(1);
  });

  it('closes an open socket', () => {
    const { closeSocket, socket } = openSocket();
    socket.completeHandshake();

    closeSocket();

    expect(socket.readyState).not.toBe(FakeWebSocket.OPEN);
  });

  it('closes a socket whose handshake completes after the caller closed it', () => {
    const { closeSocket, socket } = openSocket();

    closeSocket();
    socket.completeHandshake();

    expect(socket.readyState).not.toBe(FakeWebSocket.OPEN);
  });

  it.each(['onOpen', 'onMessage', 'onClose'] as const)(
    'does not call %s after the caller closed the socket',
    callback => {
      const { listener, closeSocket, socket } = openSocket();

      closeSocket();
      socket.completeHandshake();
      socket.onmessage?.({ data: '{}' });

      expect(listener[callback]).not.toHaveBeenCalled();
    },
  );
});
