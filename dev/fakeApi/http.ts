import type { components } from '../../src/sync/api.generated';

export type Schemas = components['schemas'];

export interface FakeRequest {
  /** Upper case. */
  method: string;
  path: string;
  query: Record<string, string>;
  /** The parsed JSON body. */
  body: unknown;
  token: string | null;
}

export interface FakeResponse {
  status: number;
  /** JSON data, or the bytes of a file. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Thrown by a handler to answer with the API's error shape. */
export class HttpError extends Error {
  readonly response: FakeResponse;

  constructor(status: number, code: Schemas['ErrorCode'], message: string, field?: string) {
    super(message);
    this.response = { status, body: { code, message, field } };
  }
}
