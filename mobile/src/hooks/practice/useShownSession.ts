import { useState } from 'react';
import type { ActiveSession } from '../../domain/practice/activeSession';
import { useActiveSession } from '../useAccount';

/** Returns the active session, or the last one while its screen is animating out. */
export function useShownSession(): ActiveSession | null {
  const activeSession = useActiveSession();
  const [shownSession, setShownSession] = useState(activeSession);
  if (activeSession && activeSession !== shownSession) setShownSession(activeSession);
  return activeSession ?? shownSession;
}
