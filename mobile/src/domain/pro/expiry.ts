import { MS_PER_DAY } from '../time/localDate';
import type { User } from '../types';

const RECENT_EXPIRY_MS = 3 * MS_PER_DAY;

export function hasProExpiredRecently({ proExpiresAt }: User, nowMs: number): boolean {
  if (proExpiresAt === null) return false;
  const elapsedMs = nowMs - Date.parse(proExpiresAt);
  return elapsedMs >= 0 && elapsedMs < RECENT_EXPIRY_MS;
}
