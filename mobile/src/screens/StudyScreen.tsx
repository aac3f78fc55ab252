import { PracticeHeader } from '../components/practice/PracticeHeader';
import { ReadyButton } from '../components/practice/ReadyButton';
import { StudyOverview } from '../components/practice/StudyOverview';
import { GuideQuestions } from '../components/ui/GuideQuestions';
import { Screen } from '../components/ui/Screen';
import { useShownSession } from '../hooks/practice/useShownSession';
import { useAccount } from '../hooks/useAccount';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';
import { finishPracticeStudy } from '../store/practiceActions';

export function StudyScreen({ navigation }: ScreenProps<'Study'>) {
  const account = useAccount();
  const session = useShownSession();
  if (!session) return null;

  function openRecord(): void {
    finishPracticeStudy(account);
    navigation.replace('Record');
  }

  return (
    <Screen
      header={
        <PracticeHeader
          title={t(session.isReview ? 'practice.study.reviewTitle' : 'practice.study.title')}
        />
      }
      footer={<ReadyButton session={session} onPress={openRecord} />}
    >
      <StudyOverview session={session} />
      <GuideQuestions questions={session.topic.guideQuestions} />
    </Screen>
  );
}
