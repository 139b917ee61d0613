import axios, { AxiosError, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import type { Collection } from '../records/rows';
import type { ApiTransport, TokenStore } from '../services';
import type { components } from './api.generated';
import { ApiError } from './apiError';

type Schemas = components['schemas'];
export type ApiRow = Schemas['IntakeRow'] | Schemas['SongRow'];
export type ApiPage = Schemas['IntakePage'] | Schemas['SongPage'];

/** For requests that the singer waits for. */
const INTERACTIVE_TIMEOUT_MS = 10_000;
/** For rows and archives, which can be large. */
export const TRANSFER_TIMEOUT_MS = 30_000;

function convertError(error: unknown): unknown {
  if (isCancel(error)) {
    return new ApiError('aborted', 'The request was aborted');
  }
  if (!isAxiosError<Partial<Schemas['Error']> | null>(error)) {
    return error;
  }
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ECONNABORTED || error.code === AxiosError.ETIMEDOUT;
    return new ApiError(isTimeout ? 'timeout' : 'unreachable', error.message);
  }
  const { status, data, headers } = error.response;
  const code = status === 401 ? 'unauthorized' : (data?.code ?? 'unexpected_response');
  const retryAfterS = Number(headers['retry-after']) || undefined;
  return new ApiError(code, data?.message ?? error.message, { status, retryAfterS });
}

/** A Wi-Fi login page can answer any request with 200, so each request names its own status. */
async function sendRequest<T>(
  transport: ApiTransport,
  expectedStatus: number,
  config: AxiosRequestConfig,
): Promise<T> {
  try {
    const response = await axios.create(transport.httpConfig).request<T>({
      timeout: INTERACTIVE_TIMEOUT_MS,
      validateStatus: status => status === expectedStatus,
      ...config,
    });
    return response.data;
  } catch (error) {
    throw convertError(error);
  }
}

/** The requests that need no session. */
export function createSignInApi(transport: ApiTransport) {
  return {
    requestCode: (data: Schemas['SignInRequest']) =>
      sendRequest<void>(transport, 202, { method: 'POST', url: '/auth/request', data }),

    async verifyCode(data: Schemas['SignInVerification']): Promise<Schemas['Session']> {
      const config = { method: 'POST', url: '/auth/verify', data };
      const session = await sendRequest<Schemas['Session'] | null>(transport, 200, config);
      if (!session?.token || !session.user?.id) {
        throw new ApiError('unexpected_response', 'POST /auth/verify returned no session');
      }
      return session;
    },
  };
}

/** A missing token, as after a restore from a backup, counts as a 401. */
export async function requireToken(tokenStore: TokenStore): Promise<string> {
  const token = await tokenStore.read();
  if (token === null) {
    throw new ApiError('unauthorized', 'The keychain holds no session token');
  }
  return token;
}

export type SessionApi = ReturnType<typeof createSessionApi>;

/** The requests of one session. `signal` aborts all of them. */
export function createSessionApi(
  transport: ApiTransport,
  getToken: () => Promise<string>,
  signal?: AbortSignal,
) {
  async function send<T>(expectedStatus: number, config: AxiosRequestConfig): Promise<T> {
    const headers = { Authorization: `Bearer ${await getToken()}` };
    return sendRequest<T>(transport, expectedStatus, { ...config, headers, signal });
  }
  const timeout = TRANSFER_TIMEOUT_MS;

  return {
    signOut: () => send<void>(204, { method: 'POST', url: '/auth/sign-out' }),
    deleteAccount: () => send<void>(204, { method: 'DELETE', url: '/account' }),

    listRows: (collection: Collection, since?: string, limit?: number) =>
      send<ApiPage>(200, { url: `/${collection}`, params: { since, limit }, timeout }),
    putRow: (collection: Collection, data: ApiRow) =>
      send<ApiRow>(200, { method: 'PUT', url: `/${collection}/${data.id}`, data, timeout }),
    deleteRecords: (params: { requestId: string; elapsedMs: number }) =>
      send<void>(204, { method: 'DELETE', url: '/records', params, timeout }),

    createExport: () => send<Schemas['Export']>(202, { method: 'POST', url: '/exports' }),
    getExport: (id: string) => send<Schemas['Export']>(200, { url: `/exports/${id}` }),
    async downloadExport(id: string): Promise<Uint8Array> {
      const url = `/exports/${id}/archive`;
      const data = await send<ArrayBuffer>(200, { url, responseType: 'arraybuffer', timeout });
      return new Uint8Array(data);
    },
  };
}
