import type { components } from './api.generated';

/** The server's error code, or the reason why there is none. */
export type ApiErrorCode =
  | components['schemas']['ErrorCode']
  | 'unreachable'
  | 'timeout'
  | 'aborted'
  | 'unexpected_response';

interface ResponseDetails {
  status?: number;
  retryAfterS?: number;
}

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, if a response arrived. */
  readonly status?: number;
  readonly retryAfterS?: number;

  constructor(code: ApiErrorCode, message: string, details: ResponseDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status;
    this.retryAfterS = details.retryAfterS;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
