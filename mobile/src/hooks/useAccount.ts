import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { isProActive } from '../domain/account/entitlement';
import type { ActiveSession } from '../domain/practice/activeSession';
import { getLocalDate, type LocalDate } from '../domain/time/localDate';
import type { PracticeSessionSummary, Topic, User } from '../domain/types';
import type { Account } from '../store/account';
import { useClockValue } from './useClockValue';

const SLOW_TICK_MS = 15_000;

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in user.');
  return account;
}

export function useUser(): User {
  return useStore(useAccount().profile, (state) => state.user);
}

export function useIsPro(): boolean {
  const user = useUser();
  return useClockValue((nowMs) => isProActive(user, nowMs), SLOW_TICK_MS);
}

/** The current date in the user's stored time zone. */
export function useToday(): LocalDate {
  const { timezone } = useUser();
  return useClockValue((nowMs) => getLocalDate(nowMs, timezone), SLOW_TICK_MS);
}

/** Every session of the user, sorted by submission time. */
export function useSessions(): PracticeSessionSummary[] {
  return useStore(useAccount().history, (state) => state.sessions);
}

export function useActiveSession(): ActiveSession | null {
  return useStore(useAccount().practice, (state) => state.activeSession);
}

export function useTopic(topicId: string | undefined): Topic | undefined {
  const { plan, services } = useAccount();
  return useStore(plan, ({ topics }) =>
    topicId === undefined ? undefined : services.topics.findTopic(topicId, topics),
  );
}
