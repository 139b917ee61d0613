import WebSocket from 'ws';
import type { ApiTransport } from '../../src/services';
import type { TestServer } from '../support/testServer';
import type { Backend } from './testDevice';

const WAIT_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 10;

function createNodeTransport(url: string): ApiTransport {
  return {
    httpConfig: { baseURL: url, proxy: false },
    openSocket(path, token, listener) {
      const socket = new WebSocket(url.replace('http', 'ws') + path, {
        headers: { Authorization: `Bearer ${token}` },
      });
      socket.onopen = () => listener.onOpen();
      socket.onmessage = event => listener.onMessage(String(event.data));
      socket.onclose = () => listener.onClose();
      // A close event follows each error, but an error without a listener would throw.
      socket.onerror = () => {};
      return () => {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.terminate();
      };
    },
  };
}

export function createRealBackend(server: TestServer): Backend {
  return { transport: createNodeTransport(server.url), readCode: server.readCode };
}

let emailCount = 0;

/** Tests that share a server each use their own account. */
export function createUniqueEmail(): string {
  return `singer${++emailCount}@example.com`;
}

/** Repeats `assertion` in real time until it passes. */
export async function waitUntilPasses(assertion: () => void): Promise<void> {
  const deadlineMs = Date.now() + WAIT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    try {
      return assertion();
    } catch {
      await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
  assertion();
}
