import { useMemo } from 'react';
import { View } from 'react-native';
import { findPreviousSession, summarizeSession } from '../../domain/progress/sessionSummary';
import {
  compareContent,
  compareScores,
  type ScoreChange,
} from '../../domain/review/sessionComparison';
import type { PracticeSession } from '../../domain/types';
import { useSessionDetails } from '../../hooks/result/useSessionDetails';
import { useSessions } from '../../hooks/useAccount';
import { formatLocalDate } from '../../locales/format';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ChangeBadge } from '../ui/ChangeBadge';
import { Divider } from '../ui/Divider';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Skeleton } from '../ui/Skeleton';
import { CoverageList } from './CoverageList';

function ScoreChangeRow({ change: { kind, previous, current } }: { change: ScoreChange }) {
  const name = t(`plan.comparison.${kind}`);
  return (
    <View
      accessible
      aria-label={t('plan.comparison.label', { name, previous, current })}
      style={layout.wrap}
    >
      <View style={layout.grow}>
        <AppText variant="heading">{t('plan.comparison.scores', { previous, current })}</AppText>
        <AppText variant="caption" color="textSecondary">
          {name}
        </AppText>
      </View>
      <ChangeBadge
        difference={current - previous}
        formatLabel={(direction, points) => t(`plan.comparison.${direction}`, { points })}
      />
    </View>
  );
}

function ContentChanges({ previousId, session }: { previousId: string; session: PracticeSession }) {
  const { entry, error, reload } = useSessionDetails(previousId);
  if (!entry && error) {
    const retry = { label: t('common.retry'), onPress: () => reload() };
    return (
      <Notice
        icon="cloud-offline-outline"
        message={t('plan.comparison.unavailable')}
        actions={[retry]}
      />
    );
  }
  if (!entry) return <Skeleton height={48} />;

  const { terms, points } = compareContent(entry.session, session);
  if ([terms, points].every(({ gained, lost }) => gained.length + lost.length === 0)) {
    return (
      <AppText variant="caption" color="textSecondary">
        {t('plan.comparison.sameTerms')}
      </AppText>
    );
  }
  return (
    <>
      <CoverageList kind="gained" terms={terms.gained} points={points.gained} />
      <CoverageList kind="lost" terms={terms.lost} points={points.lost} />
    </>
  );
}

/** Compares `session` with the previous scored session on its topic, if there is one. */
export function SessionComparison({ session }: { session: PracticeSession }) {
  const sessions = useSessions();
  const previous = useMemo(
    () => findPreviousSession(sessions, session.id, session.topicId),
    [session.id, session.topicId, sessions],
  );
  const change = previous && compareScores(previous, summarizeSession(session));
  if (!previous || !change) return null;
  return (
    <Section
      title={t('plan.comparison.title')}
      detail={formatLocalDate(previous.localDate, 'd MMM yyyy')}
    >
      <Card>
        <ScoreChangeRow change={change} />
        <Divider />
        <ContentChanges previousId={previous.id} session={session} />
      </Card>
    </Section>
  );
}
