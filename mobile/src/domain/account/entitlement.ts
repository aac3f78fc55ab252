import type { User } from '../types';

/** Evaluates the cached expiry, so Pro both works and ends while offline. */
export function isProActive(user: User, nowMs: number): boolean {
  return user.isPro && (user.proExpiresAt === null || Date.parse(user.proExpiresAt) > nowMs);
}
