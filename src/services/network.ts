import type { CreateAxiosDefaults } from 'axios';
import type { Unsubscribe } from './system';

export interface Connectivity {
  /** Calls `listener` with the current state soon after subscribing, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface SocketListener {
  onOpen(): void;
  onMessage(message: string): void;
  /** Called once, after a failed connection attempt too, but not after the caller closes. */
  onClose(): void;
}

/** The way to the account server. */
export interface ApiTransport {
  /** Defaults of the axios instance: `baseURL`, and in a fake also `adapter`. */
  httpConfig: CreateAxiosDefaults;
  /** Opens a WebSocket at `path`, authorised by `token`. The returned function closes it. */
  openSocket(path: string, token: string, listener: SocketListener): Unsubscribe;
}
