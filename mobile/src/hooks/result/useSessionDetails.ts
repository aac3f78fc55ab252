import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { isStaleSummary, summarizeSession } from '../../domain/progress/sessionSummary';
import { t } from '../../locales/i18n';
import { getErrorMessage } from '../../services/api/apiError';
import { fetchSession } from '../../store/sessionActions';
import { useAccount } from '../useAccount';
import { useIsOnline } from '../useApp';
import { useAsyncAction } from '../useAsyncAction';

/** Reads a session from the cache, and from the server when the cache lacks its latest version. */
export function useSessionDetails(sessionId: string | undefined) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const entry = useStore(account.sessionCache, ({ entries }) =>
    entries.find(({ session }) => session.id === sessionId),
  );
  const summary = useStore(account.history, ({ sessions }) =>
    sessions.findLast(({ id }) => id === sessionId),
  );
  const loading = useAsyncAction(
    async () => sessionId && fetchSession(account, sessionId),
    (error) => getErrorMessage(error, t('result.unavailable.connection')),
  );

  const isOutdated = !entry || isStaleSummary(summarizeSession(entry.session), summary);
  const needsFetch = sessionId !== undefined && isOutdated;
  const load = useEffectEvent(loading.run);
  useEffect(() => {
    if (needsFetch) load();
  }, [isOnline, needsFetch, sessionId]);

  // Another phone may have uploaded the recording since the session was cached.
  const checkForRecording = useEffectEvent(() => {
    if (!entry || entry.audio || entry.session.hasRecording) return;
    if (!account.outbox.records.findEntry(entry.session.id)) loading.run();
  });
  useEffect(() => {
    if (isOnline) checkForRecording();
  }, [isOnline, sessionId]);

  return { entry, summary, error: loading.error, reload: loading.run };
}
