export const SIGN_IN_CODE_LENGTH = 6;

/** Catches typos before a request. The server does the full validation. */
export function isPlausibleEmail(email: string): boolean {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email.trim());
}

/** Keeps the digits of typed or pasted text, such as "123 456". */
export function extractSignInCode(text: string): string {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
