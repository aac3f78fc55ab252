import {
  getStudiedSeconds,
  STUDY_SECONDS,
  type ActiveSession,
} from '../../domain/practice/activeSession';
import { useClockValue } from '../useClockValue';

export function useIsStudyTimeUp(session: ActiveSession): boolean {
  return useClockValue((nowMs) => getStudiedSeconds(session, nowMs) === STUDY_SECONDS, 250);
}
