import { View } from 'react-native';
import { GuideQuestions } from '../components/practice/GuideQuestions';
import { PracticeHeader } from '../components/practice/PracticeHeader';
import { ReadyButton } from '../components/practice/ReadyButton';
import { StudyTimer } from '../components/practice/StudyTimer';
import { AppText } from '../components/ui/AppText';
import { Screen } from '../components/ui/Screen';
import { useShownSession } from '../hooks/practice/useShownSession';
import { useAccount } from '../hooks/useAccount';
import { t } from '../locales/i18n';
import type { ScreenProps } from '../navigation/routes';
import { finishPracticeStudy } from '../store/practiceActions';
import { layout } from '../styles/layout';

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
      <StudyTimer session={session} />
      <View style={layout.tightStack}>
        <AppText selectable role="heading" variant="heading" align="center">
          {session.topic.title}
        </AppText>
        <AppText variant="caption" color="textSecondary" align="center">
          {t(session.isReview ? 'practice.study.reviewHint' : 'practice.study.hint')}
        </AppText>
      </View>
      <GuideQuestions questions={session.topic.guideQuestions} />
    </Screen>
  );
}
