import { findCurrentStep } from '../../domain/plan/programProgress';
import { getActiveDates } from '../../domain/progress/streak';
import { getStudyEndMs, planReminders } from '../../domain/reminders/reminderPlan';
import { t } from '../../locales/i18n';
import type { ScheduledNotification } from '../../services/push/push';
import type { Account } from '../../store/account';

function listStudyEndNotifications({ practice, services }: Account): ScheduledNotification[] {
  const { activeSession } = practice.getState();
  if (activeSession?.state !== 'studying') return [];
  const notification: ScheduledNotification = {
    id: 'study-end',
    channel: 'studyTimer',
    timeMs: getStudyEndMs(activeSession),
    title: t('reminders.studyEnd.title'),
    body: t('reminders.studyEnd.body', { topic: activeSession.topic.title }),
    target: 'session',
  };
  return notification.timeMs > services.clock.now() ? [notification] : [];
}

function listDailyNotifications(account: Account): ScheduledNotification[] {
  const { clock } = account.services;
  const { sessions } = account.history.getState();
  const currentStep = findCurrentStep(account.plan.getState().programs, sessions)?.step;
  const reminders = planReminders({
    nowMs: clock.now(),
    deviceTimeZone: clock.getTimeZone(),
    user: account.profile.getState().user,
    activeDates: getActiveDates(sessions),
    activeSession: account.practice.getState().activeSession,
  });
  return reminders.map(({ fireAtMs, streakLength }, index) => {
    // By a later reminder, the user may have finished the step on another device.
    const step = index === 0 ? currentStep : undefined;
    return {
      id: `daily-${fireAtMs}`,
      channel: 'reminders',
      timeMs: fireAtMs,
      title:
        streakLength > 0
          ? t('reminders.daily.streakTitle', { days: streakLength })
          : t('reminders.daily.title'),
      body: step ? t('reminders.daily.stepBody', { step: step.title }) : t('reminders.daily.body'),
      target: step ? 'plan' : 'today',
    };
  });
}

export function listExpectedNotifications(account: Account): ScheduledNotification[] {
  return [...listStudyEndNotifications(account), ...listDailyNotifications(account)];
}
