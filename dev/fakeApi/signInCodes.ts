import { HttpError } from './http';

const CODE_LIFETIME_MS = 10 * 60_000;
const MAX_ATTEMPT_COUNT = 5;

export function createSignInCodes(getNowMs: () => number) {
  const codes = new Map<string, { digits: string; expiresAtMs: number; attemptCount: number }>();

  return {
    /** Replaces the earlier code of `email`. */
    issue(email: string): string {
      const digits = String(Math.floor(Math.random() * 1_000_000)).padStart(6, '0');
      codes.set(email, { digits, expiresAtMs: getNowMs() + CODE_LIFETIME_MS, attemptCount: 0 });
      return digits;
    },

    /** Throws a 422 unless `digits` is the current code of `email`. */
    redeem(email: string, digits: string): void {
      const code = codes.get(email);
      if (!code || code.expiresAtMs <= getNowMs()) {
        throw new HttpError(422, 'code_expired', 'The address has no current code');
      }
      if (code.attemptCount >= MAX_ATTEMPT_COUNT) {
        throw new HttpError(422, 'too_many_attempts', `${MAX_ATTEMPT_COUNT} attempts failed`);
      }
      if (code.digits !== digits) {
        code.attemptCount++;
        throw new HttpError(422, 'code_incorrect', 'The code is incorrect');
      }
      codes.delete(email);
    },
  };
}
