/** The preview server forwards this path to the account server, without the prefix. */
export const API_PATH = '/api';
/** A browser WebSocket cannot set headers, so the token travels in this query parameter. */
export const SOCKET_TOKEN_PARAMETER = 'token';
/** Answers with the latest SignInMail, or null, as JSON. */
export const MAIL_PATH = '/mail/latest';

export interface SignInMail {
  email: string;
  code: string;
}
