import { useNavigation } from '@react-navigation/native';
import type { PracticeSessionSummary, Topic } from '../../domain/types';
import { useRecordAgain } from '../../hooks/result/useRecordAgain';
import { useSessionDetails } from '../../hooks/result/useSessionDetails';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { assignAnotherTopic } from '../../store/dailyTopicActions';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { describeOutcome } from './describeOutcome';
import { TopicHero } from './TopicHero';

const ICON_BY_STATE: Record<PracticeSessionSummary['state'], IconName> = {
  submitted: 'time-outline',
  scored: 'checkmark-circle-outline',
  failed: 'ear-outline',
};

interface FinishedTopicCardProps {
  topic: Topic;
  session: PracticeSessionSummary;
}

export function FinishedTopicCard({ topic, session }: FinishedTopicCardProps) {
  const account = useAccount();
  const navigation = useNavigation();
  const isFailed = session.state === 'failed';
  const { entry } = useSessionDetails(isFailed ? session.id : undefined);
  const recordAgain = useRecordAgain(entry?.session);
  const openResult = () => navigation.navigate('Result', { sessionId: session.id });
  return (
    <TopicHero
      topic={topic}
      overline={t(isFailed ? 'today.done.failedOverline' : 'today.done.overline')}
      details={[{ icon: ICON_BY_STATE[session.state], text: describeOutcome(session) }]}
    >
      <Button
        label={t(recordAgain ? 'result.failed.action' : 'today.done.seeResult')}
        onPress={recordAgain ?? openResult}
      />
      <Button
        label={t('today.done.another')}
        variant="plain"
        icon="add"
        onPress={() => assignAnotherTopic(account)}
      />
    </TopicHero>
  );
}
