import type { ApiTransport, Unsubscribe } from '../services';
import type { components } from './api.generated';

/** The last delay repeats. */
const RECONNECT_DELAYS_MS = [1_000, 5_000, 30_000, 120_000];

/** Only a connection that lasts this long restarts the delays, so a flapping one backs off too. */
const STABLE_CONNECTION_MS = 60_000;

function isChangeEvent(message: string): boolean {
  try {
    const event: components['schemas']['Event'] = JSON.parse(message);
    return event.type === 'changed';
  } catch {
    return false;
  }
}

/**
 * Keeps a socket open and calls `onChange` whenever the account may have changed: on an event, on
 * opening (earlier changes are not announced), and on losing the socket (the session may be revoked).
 */
export function subscribeToChanges(
  transport: ApiTransport,
  getToken: () => Promise<string>,
  onChange: () => void,
): Unsubscribe {
  let isSubscribed = true;
  let attemptCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closeSocket: Unsubscribe | undefined;

  function scheduleReconnect(): void {
    clearTimeout(timer);
    if (isSubscribed) {
      const delayIndex = Math.min(attemptCount++, RECONNECT_DELAYS_MS.length - 1);
      timer = setTimeout(connect, RECONNECT_DELAYS_MS[delayIndex]);
    }
  }

  function openSocket(token: string): void {
    if (!isSubscribed) {
      return;
    }
    let hasOpened = false;
    closeSocket = transport.openSocket('/events', token, {
      onOpen() {
        hasOpened = true;
        timer = setTimeout(() => (attemptCount = 0), STABLE_CONNECTION_MS);
        onChange();
      },
      onMessage(message) {
        if (isChangeEvent(message)) {
          onChange();
        }
      },
      onClose() {
        scheduleReconnect();
        if (hasOpened) {
          onChange();
        }
      },
    });
  }

  function connect(): void {
    getToken().then(openSocket).catch(scheduleReconnect);
  }

  connect();
  return () => {
    isSubscribed = false;
    clearTimeout(timer);
    closeSocket?.();
  };
}
