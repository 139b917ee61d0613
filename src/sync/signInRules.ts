export const CODE_LENGTH = 6;

/** Letter case and outer spaces make no second account. */
export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

/** The digits of typed or pasted text, such as "123 456", up to CODE_LENGTH. */
export function normalizeCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
