import type { ApiTransport, SocketListener, Unsubscribe } from '../../src/services';
import { createAxiosAdapter } from './axiosAdapter';
import { createFakeServer, type FakeServer } from './createFakeServer';
import type { FakeRequest, FakeResponse, Schemas } from './http';

export type Fault =
  /** The server is not reached. */
  | { type: 'networkError' }
  /** This is the answer, and the server is not reached. */
  | { type: 'response'; response: FakeResponse }
  /** The server handles the request, and its response is lost. */
  | { type: 'lostResponse' }
  /** The request arrives after `delayMs`, even if its sender has stopped waiting. */
  | { type: 'delay'; delayMs: number }
  /** The request, or its response, is held until the promise resolves. */
  | { type: 'holdRequest' | 'holdResponse'; until: Promise<void> };

export interface FaultScope {
  /** The start of "METHOD /path", such as "PUT /songs". The default is every request. */
  route?: string;
  /** The number of requests to affect. The default is all until `clearFaults`. */
  count?: number;
}

export function createErrorFault(status: number, code: Schemas['ErrorCode']): Fault {
  return { type: 'response', response: { status, body: { code, message: 'Injected fault' } } };
}

export type FakeApi = ReturnType<typeof createFakeApi>;

/** One device's connection to an in-memory server. Devices that share `server` share accounts. */
export function createFakeApi(server: FakeServer = createFakeServer()) {
  /** Everything that the device sent, socket handshakes included. */
  const requests: FakeRequest[] = [];
  let faults: { fault: Fault; route: string; count: number }[] = [];

  function takeFault({ method, path }: FakeRequest): Fault | undefined {
    const entry = faults.find(
      ({ route, count }) => count > 0 && `${method} ${path}`.startsWith(route),
    );
    if (entry) {
      entry.count--;
    }
    return entry?.fault;
  }

  async function exchange(request: FakeRequest): Promise<FakeResponse | null> {
    requests.push(request);
    const fault = takeFault(request);
    switch (fault?.type) {
      case 'networkError':
        return null;
      case 'response':
        return fault.response;
      case 'delay':
        await new Promise(resolve => setTimeout(resolve, fault.delayMs));
        break;
      case 'holdRequest':
        await fault.until;
    }
    const response = server.handleRequest(request);
    if (fault?.type === 'holdResponse') {
      await fault.until;
    }
    return fault?.type === 'lostResponse' ? null : response;
  }

  /** Any fault fails the handshake. */
  function openSocket(path: string, token: string, listener: SocketListener): Unsubscribe {
    const handshake = { method: 'GET', path, query: {}, body: undefined, token };
    requests.push(handshake);
    let isClosed = false;
    // Events arrive asynchronously, and never after the caller closes.
    const deliverEvent = (notify: () => void) =>
      Promise.resolve().then(() => !isClosed && notify());
    const removeSocket = takeFault(handshake)
      ? null
      : server.addSocket(token, {
          onMessage: message => deliverEvent(() => listener.onMessage(message)),
          onClose: () => deliverEvent(() => listener.onClose()),
        });
    deliverEvent(() => (removeSocket ? listener.onOpen() : listener.onClose()));
    return () => {
      isClosed = true;
      removeSocket?.();
    };
  }

  function addFault(fault: Fault, { route = '', count = Infinity }: FaultScope = {}): void {
    faults.push({ fault, route, count });
  }

  const transport: ApiTransport = {
    httpConfig: { adapter: createAxiosAdapter(exchange) },
    openSocket,
  };

  return {
    transport,
    server,
    requests,
    addFault,
    clearFaults(): void {
      faults = [];
    },
    /** Holds the next request on `route`, or its response. The returned function releases it. */
    holdNext(type: 'holdRequest' | 'holdResponse', route: string): () => void {
      let release = () => {};
      const until = new Promise<void>(resolve => (release = resolve));
      addFault({ type, until }, { route, count: 1 });
      return release;
    },
  };
}
