import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { Socket } from 'node:net';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { closeServer, getServerUrl, listenOnLoopback } from '../../launcher/network';
import { API_PATH, MAIL_PATH, SOCKET_TOKEN_PARAMETER, type SignInMail } from '../paths';
import { readStaticFile } from './staticFiles';

const BUNDLE_PATH = '/preview.js';

export interface PreviewServerOptions {
  /** 0 takes a free port. */
  port: number;
  bundleUrl: string;
  /** The account server. Without it, API requests get status 503. */
  apiUrl?: string;
  getLatestMail?(): SignInMail | null;
}

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

function parseUrl(request: IncomingMessage): URL {
  return new URL(request.url ?? '/', 'http://localhost');
}

/** Rewrites a browser's WebSocket handshake into the one that a phone sends. */
function convertHandshake(request: IncomingMessage): void {
  const url = parseUrl(request);
  request.headers.authorization = `Bearer ${url.searchParams.get(SOCKET_TOKEN_PARAMETER)}`;
  request.url = url.pathname;
  delete request.headers.origin;
}

/** Serves the preview page, and puts Metro and the account server on the page's own origin. */
export async function startPreviewServer(options: PreviewServerOptions): Promise<PreviewServer> {
  const bundleUrl = new URL(options.bundleUrl);
  const metroProxy = createProxyMiddleware({
    target: bundleUrl.origin,
    pathRewrite: { [`^${BUNDLE_PATH}$`]: bundleUrl.pathname + bundleUrl.search },
  });
  const apiProxy =
    options.apiUrl &&
    createProxyMiddleware({ target: options.apiUrl, pathRewrite: { [`^${API_PATH}`]: '' } });
  const isApiRequest = (request: IncomingMessage) => request.url?.startsWith(`${API_PATH}/`);

  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    const { pathname } = parseUrl(request);
    const file = readStaticFile(pathname);
    if (file) {
      response.writeHead(200, { 'Content-Type': file.contentType }).end(file.content);
    } else if (pathname === MAIL_PATH) {
      const mail = options.getLatestMail?.() ?? null;
      response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(mail));
    } else if (!isApiRequest(request)) {
      metroProxy(request, response);
    } else if (apiProxy) {
      apiProxy(request, response);
    } else {
      response.writeHead(503).end();
    }
  }

  const webSockets = new Set<Socket>();
  const server = createServer(handleRequest).on('upgrade', (request, socket: Socket, head) => {
    if (!apiProxy || !isApiRequest(request)) {
      socket.destroy();
      return;
    }
    webSockets.add(socket.on('close', () => webSockets.delete(socket)));
    convertHandshake(request);
    apiProxy.upgrade(request, socket, head);
  });
  await listenOnLoopback(server, options.port);

  return {
    url: getServerUrl(server),
    stop() {
      webSockets.forEach(socket => socket.destroy());
      return closeServer(server);
    },
  };
}
