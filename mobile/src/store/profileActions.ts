import { isProActive } from '../domain/account/entitlement';
import { getLocalDate, getSkippedDates, type LocalDate } from '../domain/time/localDate';
import type { User } from '../domain/types';
import type { Account } from './account';
import type { UserChanges } from './sync/recordTasks';

type ProfileData = Pick<Account, 'profile' | 'outbox'>;

function getUnsentChanges({ profile, outbox }: ProfileData): UserChanges {
  const task = outbox.records.findEntry(profile.getState().user.id)?.task;
  return task?.kind === 'updateUser' ? task.changes : {};
}

/** Stores `serverUser`, overridden by this phone's unsent changes. */
export function applyServerUser(data: ProfileData, serverUser: User): void {
  const user = { ...serverUser, ...getUnsentChanges(data) };
  if (JSON.stringify(user) !== JSON.stringify(data.profile.getState().user)) {
    data.profile.setState({ user });
  }
}

export function updateUser(data: ProfileData, changes: UserChanges): void {
  const { user } = data.profile.getState();
  data.outbox.records.enqueue(user.id, {
    kind: 'updateUser',
    changes: { ...getUnsentChanges(data), ...changes },
  });
  data.profile.setState({ user: { ...user, ...changes } });
}

/** Changes the stored time zone, and adds any date that the switch skips to `skippedDates`. */
export function switchTimeZone(account: Account, timezone: string): void {
  const { user } = account.profile.getState();
  const skippedDates = getSkippedDates(account.services.clock.now(), user.timezone, timezone);
  updateUser(account, { timezone, skippedDates: [...user.skippedDates, ...skippedDates] });
}

export function getToday({ services, profile }: Account): LocalDate {
  return getLocalDate(services.clock.now(), profile.getState().user.timezone);
}

export function hasPro({ services, profile }: Account): boolean {
  return isProActive(profile.getState().user, services.clock.now());
}
