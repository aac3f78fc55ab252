import { useMemo } from 'react';
import { View } from 'react-native';
import { findCurrentStep } from '../../domain/plan/programProgress';
import { chooseRelatedTopic } from '../../domain/topics/topicChoice';
import type { PracticeSession, Topic } from '../../domain/types';
import { usePrograms } from '../../hooks/plan/usePrograms';
import { useStartStep } from '../../hooks/plan/useStartStep';
import { useSessions, useToday, useTopic } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useApp';
import { useStartTopic } from '../../hooks/useStartTopic';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/result/NextTopicCard.styles';
import { StepIcon } from '../plan/StepIcon';
import { Card } from '../ui/Card';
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

interface NextRowProps {
  topicId: string;
  overline: string;
  title: string;
  onPress: () => void;
}

function NextRow({ topicId, ...props }: NextRowProps) {
  const styles = useStyles();
  return (
    <Card variant="list">
      <ListRow
        leading={<StepIcon topicId={topicId} />}
        trailing={
          <View style={styles.arrow}>
            <Icon name="arrow-forward" color="onAction" />
          </View>
        }
        {...props}
      />
    </Card>
  );
}

function RelatedTopicRow({ session }: { session: PracticeSession }) {
  const startTopic = useStartTopic();
  const topic = useRelatedTopic(session);
  if (!topic) return null;
  return (
    <NextRow
      topicId={topic.id}
      overline={t('result.next')}
      title={topic.title}
      onPress={() => startTopic(topic)}
    />
  );
}

/** Offers the current step of a program that contains the session's topic, else a related topic. */
export function NextTopicCard({ session }: { session: PracticeSession }) {
  const programs = usePrograms();
  const sessions = useSessions();
  const startStep = useStartStep();
  const step = useMemo(() => {
    const containing = programs.filter(({ steps }) =>
      steps.some(({ topicId }) => topicId === session.topicId),
    );
    return findCurrentStep(containing, sessions)?.step;
  }, [programs, session.topicId, sessions]);

  if (!step) return <RelatedTopicRow session={session} />;
  const key = step.topicId === session.topicId ? 'retry' : 'next';
  return (
    <NextRow
      topicId={step.topicId}
      overline={t(`plan.step.${key}`, { number: step.number })}
      title={step.title}
      onPress={() => startStep(step)}
    />
  );
}
