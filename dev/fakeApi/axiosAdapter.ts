import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { FakeRequest, FakeResponse } from './http';

function readRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const parameters = Object.entries(config.params ?? {}).filter(([, value]) => value !== undefined);
  const authorization = config.headers.get('Authorization');
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '',
    query: Object.fromEntries(parameters.map(([name, value]) => [name, String(value)])),
    body: config.data ? JSON.parse(config.data) : undefined,
    token: typeof authorization === 'string' ? authorization.replace('Bearer ', '') : null,
  };
}

function createResponse(config: InternalAxiosRequestConfig, response: FakeResponse): AxiosResponse {
  const { status, body, headers = {} } = response;
  const data = body instanceof Uint8Array ? body.slice().buffer : (JSON.stringify(body) ?? '');
  return { status, statusText: '', data, headers, config };
}

/**
 * An adapter with the timeout, abort and status handling of axios's own. `exchange` resolves to null
 * for a network error. As on a real network, it continues after a timeout or an abort.
 */
export function createAxiosAdapter(
  exchange: (request: FakeRequest) => Promise<FakeResponse | null>,
): AxiosAdapter {
  return async config => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let onAbort = () => {};
    const interruption = new Promise<never>((_resolve, reject) => {
      onAbort = () => reject(new CanceledError());
      config.signal?.addEventListener?.('abort', onAbort);
      if (config.timeout) {
        const message = `timeout of ${config.timeout}ms exceeded`;
        timer = setTimeout(
          () => reject(new AxiosError(message, AxiosError.ECONNABORTED, config)),
          config.timeout,
        );
      }
    });

    try {
      const fakeResponse = await Promise.race([exchange(readRequest(config)), interruption]);
      if (!fakeResponse) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      const response = createResponse(config, fakeResponse);
      if (config.validateStatus?.(response.status) === false) {
        const message = `Request failed with status code ${response.status}`;
        throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
      }
      return response;
    } finally {
      clearTimeout(timer);
      config.signal?.removeEventListener?.('abort', onAbort);
    }
  };
}
