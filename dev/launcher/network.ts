import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import { createServer, type AddressInfo, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export function getServerPort(server: Server): number {
  return (server.address() as AddressInfo).port;
}

export function getServerUrl(server: Server): string {
  return `http://${LOOPBACK_HOST}:${getServerPort(server)}`;
}

/** `port` 0 takes a free port. Rejects if `port` is in use. */
export async function listenOnLoopback(server: Server, port: number): Promise<void> {
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
}

export async function closeServer(server: HttpServer): Promise<void> {
  server.close();
  server.closeAllConnections();
  await once(server, 'close');
}

async function probePort(port: number): Promise<number> {
  const server = createServer();
  await listenOnLoopback(server, port);
  const boundPort = getServerPort(server);
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

export function isPortFree(port: number): Promise<boolean> {
  return probePort(port).then(
    () => true,
    () => false,
  );
}
