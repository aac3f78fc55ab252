import { useMemo } from 'react';
import { View } from 'react-native';
import { chooseRelatedTopic } from '../../domain/topics/topicChoice';
import type { PracticeSession, Topic } from '../../domain/types';
import { useSessions, useToday, useTopic } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useApp';
import { useStartTopic } from '../../hooks/useStartTopic';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/result/NextTopicCard.styles';
import { Card } from '../ui/Card';
import { CategoryIcon } from '../ui/CategoryIcon';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

function useRelatedTopic({ topicId, category, difficulty }: PracticeSession): Topic | undefined {
  const topics = useServices().topics.builtInTopics;
  const sessions = useSessions();
  const today = useToday();
  const relatedIds = useTopic(topicId)?.relatedIds;
  return useMemo(
    () =>
      chooseRelatedTopic(
        { id: topicId, category, difficulty, relatedIds: relatedIds ?? [] },
        { topics, sessions, today },
      ),
    [category, difficulty, relatedIds, sessions, today, topicId, topics],
  );
}

export function NextTopicCard({ session }: { session: PracticeSession }) {
  const styles = useStyles();
  const startTopic = useStartTopic();
  const topic = useRelatedTopic(session);
  if (!topic) return null;
  return (
    <Card variant="list">
      <ListRow
        leading={<CategoryIcon category={topic.category} />}
        overline={t('result.next')}
        title={topic.title}
        trailing={
          <View style={styles.arrow}>
            <Icon name="arrow-forward" color="onAction" />
          </View>
        }
        onPress={() => startTopic(topic)}
      />
    </Card>
  );
}
