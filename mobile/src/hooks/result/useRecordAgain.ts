import type { PracticeSession } from '../../domain/types';
import { resumeFailedPractice } from '../../store/practiceActions';
import { useAccount, useTopic } from '../useAccount';
import { useConfirm } from '../useConfirm';
import { confirmSessionReplacement, useOpenActiveSession } from '../useStartTopic';

/** Returns a function that reopens Record for `failed`, or null without the session or its topic. */
export function useRecordAgain(failed: PracticeSession | undefined): (() => void) | null {
  const account = useAccount();
  const confirm = useConfirm();
  const openActiveSession = useOpenActiveSession();
  const topic = useTopic(failed?.topicId);
  if (!failed || !topic) return null;

  return () =>
    void confirmSessionReplacement(account, confirm).then((isConfirmed) => {
      if (!isConfirmed) return;
      resumeFailedPractice(account, topic, failed);
      openActiveSession();
    });
}
