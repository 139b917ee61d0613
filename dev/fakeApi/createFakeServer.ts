import { COLLECTIONS, type Collection } from '../../src/records/rows';
import type { SocketListener, Unsubscribe } from '../../src/services';
import type { ApiRow } from '../../src/sync/apiClient';
import { createAccountRows, type AccountRows } from './accountRows';
import { createArchive } from './createArchive';
import { HttpError, type FakeRequest, type FakeResponse } from './http';
import {
  DELETE_QUERY_SCHEMA,
  LIST_QUERY_SCHEMA,
  parseInput,
  ROW_SCHEMAS,
  SIGN_IN_REQUEST_SCHEMA,
  SIGN_IN_VERIFICATION_SCHEMA,
  TOMBSTONE_SCHEMA,
} from './requestSchemas';
import { createSignInCodes } from './signInCodes';

export interface FakeServerOptions {
  getNowMs?: () => number;
  maxLiveRowCount?: number;
  /** Stands in for the sign-in mail. */
  onCode?: (email: string, code: string) => void;
}

interface FakeAccount {
  user: { id: string; email: string };
  rows: AccountRows;
  export: { id: string; expiresAt: string; archive: Uint8Array } | null;
}

type FakeSocket = Omit<SocketListener, 'onOpen'>;

interface FakeSession {
  token: string;
  account: FakeAccount;
  sockets: Set<FakeSocket>;
}

const MAX_BODY_LENGTH = 16_384;
const EXPORT_LIFETIME_MS = 60 * 60_000;

export type FakeServer = ReturnType<typeof createFakeServer>;

/** The API of server/openapi.yaml in memory, without its rate limits. */
export function createFakeServer(options: FakeServerOptions = {}) {
  const { getNowMs = () => Date.now(), maxLiveRowCount = 20_000, onCode } = options;
  const codes = createSignInCodes(getNowMs);
  const accounts = new Map<string, FakeAccount>();
  const sessions = new Map<string, FakeSession>();
  let lastCode: string | null = null;
  let idCount = 0;

  function createId(): string {
    return `facade00-0000-4000-8000-${String(++idCount).padStart(12, '0')}`;
  }

  function findSessions(account: FakeAccount): FakeSession[] {
    return [...sessions.values()].filter(session => session.account === account);
  }

  function revokeSession(session: FakeSession): void {
    sessions.delete(session.token);
    session.sockets.forEach(socket => socket.onClose());
  }

  function notifyOtherSessions(origin: FakeSession): void {
    for (const session of findSessions(origin.account).filter(other => other !== origin)) {
      session.sockets.forEach(socket => socket.onMessage('{"type":"changed"}'));
    }
  }

  function requestCode(body: unknown): FakeResponse {
    const email = parseInput(SIGN_IN_REQUEST_SCHEMA, body).email.trim().toLowerCase();
    lastCode = codes.issue(email);
    onCode?.(email, lastCode);
    return { status: 202 };
  }

  function verifyCode(body: unknown): FakeResponse {
    const input = parseInput(SIGN_IN_VERIFICATION_SCHEMA, body);
    const email = input.email.trim().toLowerCase();
    codes.redeem(email, input.code);
    const account = accounts.get(email) ?? {
      user: { id: createId(), email },
      rows: createAccountRows(getNowMs, maxLiveRowCount),
      export: null,
    };
    accounts.set(email, account);
    const token = `token-${createId()}`;
    sessions.set(token, { token, account, sockets: new Set() });
    return { status: 200, body: { token, user: account.user } };
  }

  function putRow(session: FakeSession, collection: Collection, id: string, body: unknown) {
    const row = body as ApiRow;
    const isTombstone = row && 'syncState' in row && row.syncState === 'deleted';
    parseInput<unknown>(isTombstone ? TOMBSTONE_SCHEMA : ROW_SCHEMAS[collection], row);
    if (row.id !== id) {
      throw new HttpError(400, 'invalid_request', `The body's id is not ${id}`, 'id');
    }
    const { winner, hasChanged } = session.account.rows.put(collection, row);
    if (hasChanged) {
      notifyOtherSessions(session);
    }
    return { status: 200, body: winner };
  }

  function deleteRecords(session: FakeSession, query: unknown): FakeResponse {
    const { requestId, elapsedMs } = parseInput(DELETE_QUERY_SCHEMA, query);
    if (session.account.rows.deleteAll(requestId, Number(elapsedMs))) {
      session.account.export = null;
      notifyOtherSessions(session);
    }
    return { status: 204 };
  }

  function createExport(account: FakeAccount): FakeResponse {
    const id = createId();
    const expiresAt = new Date(getNowMs() + EXPORT_LIFETIME_MS).toISOString();
    account.export = { id, expiresAt, archive: createArchive(account.rows) };
    return { status: 202, body: { id, expiresAt, status: 'pending' } };
  }

  function getExport(account: FakeAccount, id: string, isArchive: boolean): FakeResponse {
    if (account.export?.id !== id) {
      throw new HttpError(404, 'not_found', `Export ${id} does not exist`);
    }
    const { archive, expiresAt } = account.export;
    return { status: 200, body: isArchive ? archive : { id, expiresAt, status: 'ready' } };
  }

  function routeSessionRequest(session: FakeSession, request: FakeRequest): FakeResponse {
    const { method, path, query, body } = request;
    const { account } = session;
    switch (`${method} ${path}`) {
      case 'POST /auth/sign-out':
        revokeSession(session);
        return { status: 204 };
      case 'DELETE /account':
        accounts.delete(account.user.email);
        findSessions(account).forEach(revokeSession);
        return { status: 204 };
      case 'DELETE /records':
        return deleteRecords(session, query);
      case 'POST /exports':
        return createExport(account);
    }
    const [, resource, id, subresource] = path.split('/');
    const collection = COLLECTIONS.find(name => name === resource);
    if (collection && method === 'GET' && !id) {
      const { since, limit } = parseInput(LIST_QUERY_SCHEMA, query);
      const page = account.rows.listPage(collection, since, limit ? Number(limit) : undefined);
      return { status: 200, body: page };
    }
    if (collection && method === 'PUT' && id) {
      return putRow(session, collection, id, body);
    }
    if (resource === 'exports' && method === 'GET' && id) {
      return getExport(account, id, subresource === 'archive');
    }
    throw new HttpError(404, 'not_found', `No route for ${method} ${path}`);
  }

  function routeRequest(request: FakeRequest): FakeResponse {
    if (JSON.stringify(request.body ?? null).length > MAX_BODY_LENGTH) {
      throw new HttpError(413, 'body_too_large', `The limit is ${MAX_BODY_LENGTH} bytes`);
    }
    switch (`${request.method} ${request.path}`) {
      case 'POST /auth/request':
        return requestCode(request.body);
      case 'POST /auth/verify':
        return verifyCode(request.body);
    }
    const session = sessions.get(request.token ?? '');
    if (!session) {
      throw new HttpError(401, 'unauthorized', 'The token is missing or revoked');
    }
    return routeSessionRequest(session, request);
  }

  return {
    handleRequest(request: FakeRequest): FakeResponse {
      try {
        return routeRequest(request);
      } catch (error) {
        if (error instanceof HttpError) {
          return error.response;
        }
        throw error;
      }
    },

    /** Returns null when `token` is not valid. */
    addSocket(token: string, listener: FakeSocket): Unsubscribe | null {
      const sockets = sessions.get(token)?.sockets.add(listener);
      return sockets ? () => sockets.delete(listener) : null;
    },

    /** The code in the last sign-in mail. */
    getLastCode(): string {
      if (lastCode === null) {
        throw new Error('No sign-in code has been requested');
      }
      return lastCode;
    },

    /** The stored rows of the account with this address, tombstones included. */
    listRows: (email: string, collection: Collection): ApiRow[] =>
      accounts.get(email)?.rows.listAll(collection) ?? [],

    /** Every later request with an existing token gets 401. */
    revokeSessions: () => [...sessions.values()].forEach(revokeSession),
  };
}
