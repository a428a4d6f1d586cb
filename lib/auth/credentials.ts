export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export const MAX_EMAIL_LENGTH = 254;
// The HTML standard's pattern for <input type="email">, with a dot required in the domain.
const EMAIL_PATTERN = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(?:\.[a-z0-9-]+)+$/;
// Mail and contacts apps wrap copied text in these.
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

export function normalizeEmail(input: string): string {
  return input.normalize('NFKC').replace(INVISIBLE_MARKS, '').trim().toLowerCase();
}

export function isValidEmail(normalizedEmail: string): boolean {
  return normalizedEmail.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalizedEmail);
}

/** Removes the separators of a pasted code, such as "123 456". */
export function normalizeSignInCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(INVISIBLE_MARKS, '')
    .replace(/[\s.-]/g, '');
}

export function isValidSignInCode(normalizedCode: string): boolean {
  return normalizedCode.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(normalizedCode);
}
