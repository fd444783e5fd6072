import { MINUTE_MS } from "../time";

const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** The HTML standard's syntax for an email field, with at least one dot in the domain. */
const EMAIL_PATTERN = /^[a-z0-9.!#$%&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);

// NFKC maps the full-width characters of East Asian keyboards to ASCII.

export function normalizeEmail(input: string): string {
  return input.normalize("NFKC").trim().toLowerCase();
}

export function normalizeSignInCode(input: string): string {
  return input.normalize("NFKC").replace(/[\s-]/g, "");
}

export function isValidEmail(input: string): boolean {
  const email = normalizeEmail(input);
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
}

export function isValidSignInCode(input: string): boolean {
  return SIGN_IN_CODE_PATTERN.test(normalizeSignInCode(input));
}
