import { useStore } from 'zustand';
import type { CachedSession } from '../../store/sessionCacheStore';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useApp';
import { useOutbox } from '../useOutbox';

/** With `queued` and `failed`, the keyword score is shown as the fallback. */
export type InDepthStatus = 'notRequested' | 'waiting' | 'queued' | 'failed' | 'ready';

export function useInDepthStatus({ session, isInDepthRequested }: CachedSession): InDepthStatus {
  const isOnline = useIsOnline();
  const isAwaited = useStore(useAccount().scoring, (state) =>
    state.awaitedSessionIds.includes(session.id),
  );
  const isQueued = useOutbox(({ scores }) => scores.findEntry(session.id) !== undefined);

  if (session.inDepthScore) return 'ready';
  if (isAwaited && isOnline) return 'waiting';
  if (isQueued) return 'queued';
  return isInDepthRequested || session.scoreStatus !== null ? 'failed' : 'notRequested';
}
