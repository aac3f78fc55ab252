import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { watchJob, type JobListener, type WatchedJobKind } from '../services/api/watchJob';
import { useAccount } from './useAccount';
import { useIsOnline } from './useApp';

/** Subscribes to the job `id` while it is not null. The first update is the job's current state. */
export function useJobUpdates<Kind extends WatchedJobKind>(
  kind: Kind,
  id: string | null,
  listener: JobListener<Kind>,
): void {
  const { credentials, services } = useAccount();
  const token = useStore(credentials, (state) => state.token);
  const isOnline = useIsOnline();
  const onUpdate = useEffectEvent(listener.onUpdate);
  const onRefusal = useEffectEvent(listener.onRefusal);

  useEffect(() => {
    if (id === null || token === null || !isOnline) return;
    return watchJob(services.openSocket, { token, kind, id }, { onUpdate, onRefusal });
  }, [id, isOnline, kind, services, token]);
}
