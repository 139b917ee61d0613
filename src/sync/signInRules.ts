export const CODE_LENGTH = 6;
export const MAX_EMAIL_LENGTH = 254;
/** As on the server: one ASCII address whose domain has a dot. */
export const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/i;

/** Letter case and outer spaces make no second account. */
export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** The digits of typed or pasted text, such as "123 456", up to CODE_LENGTH. */
export function normalizeCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
