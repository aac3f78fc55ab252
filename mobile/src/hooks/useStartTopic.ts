import { useNavigation } from '@react-navigation/native';
import type { Topic } from '../domain/types';
import { t } from '../locales/i18n';
import type { Account } from '../store/account';
import { startPractice } from '../store/practiceActions';
import { useAccount } from './useAccount';
import { useConfirm, type Confirm } from './useConfirm';

/** Resolves to true when there is no unfinished session, or the user agrees to discard it. */
export async function confirmSessionReplacement(
  account: Account,
  confirm: Confirm,
): Promise<boolean> {
  const { activeSession } = account.practice.getState();
  if (!activeSession) return true;
  return confirm({
    title: t('practice.replace.title'),
    message: t('practice.replace.message', { title: activeSession.topic.title }),
    confirmLabel: t('practice.replace.confirm'),
    isDestructive: true,
  });
}

/** Returns a function that shows the active session's screen directly above the tabs. */
export function useOpenActiveSession(): () => void {
  const { practice } = useAccount();
  const navigation = useNavigation();
  return () => {
    const name = practice.getState().activeSession?.state === 'recording' ? 'Record' : 'Study';
    navigation.navigate('Tabs', undefined, { pop: true });
    navigation.navigate(name);
  };
}

/** Returns a function that opens the Study Timer, or resumes the topic's unfinished session. */
export function useStartTopic(): (topic: Topic, options?: { isReview: boolean }) => void {
  const account = useAccount();
  const confirm = useConfirm();
  const openActiveSession = useOpenActiveSession();

  async function startTopic(topic: Topic, isReview: boolean): Promise<void> {
    if (account.practice.getState().activeSession?.topic.id !== topic.id) {
      if (!(await confirmSessionReplacement(account, confirm))) return;
      startPractice(account, topic, isReview);
    }
    openActiveSession();
  }

  return (topic, options) => void startTopic(topic, options?.isReview ?? false);
}
