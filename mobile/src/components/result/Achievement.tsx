import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import {
  findMedalEarnedBy,
  getMedalCell,
  getNextTier,
  PASS_COUNT_BY_TIER,
  type Medal,
} from '../../domain/progress/medals';
import type { PracticeSession, PracticeSessionSummary } from '../../domain/types';
import { useAccount, useSessions } from '../../hooks/useAccount';
import { useStreak } from '../../hooks/useStreak';
import { t } from '../../locales/i18n';
import { formatCellName, formatMedalName } from '../../locales/medalText';
import { playHaptic } from '../../services/feedback/haptics';
import { useStyles } from '../../styles/result/Achievement.styles';
import { motion } from '../../styles/theme';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { MedalImage } from '../ui/MedalImage';

/** The medal lands, after the score has counted up, only the first time that it is shown. */
function EarnedMedal({ medal }: { medal: Medal }) {
  const { profile } = useAccount();
  const sessionId = medal.session.id;
  const [isFirstShowing] = useState(
    () => !profile.getState().celebratedSessionIds.includes(sessionId),
  );

  useEffect(() => {
    if (!isFirstShowing) return;
    profile.setState((state) => ({
      celebratedSessionIds: [...state.celebratedSessionIds, sessionId],
    }));
    const timeout = setTimeout(() => playHaptic('impact'), motion.revealDurationMs);
    return () => clearTimeout(timeout);
  }, [isFirstShowing, profile, sessionId]);

  return (
    <Animated.View entering={isFirstShowing ? ZoomIn.delay(motion.revealDurationMs) : undefined}>
      <MedalImage tier={medal.tier} size={46} />
    </Animated.View>
  );
}

/** Returns undefined when the session did not pass or its cell already has gold. */
function describeMedalProgress(
  sessions: readonly PracticeSessionSummary[],
  session: PracticeSession,
) {
  const cell = getMedalCell(sessions, session.category, session.difficulty);
  const tier = getNextTier(cell);
  if (!session.isPassed || !tier) return undefined;
  return t('result.medalProgress', {
    count: PASS_COUNT_BY_TIER[tier] - cell.passes.length,
    tier: t(`medals.tier.${tier}`),
    cell: formatCellName(cell),
  });
}

/** Shows the medal that the session earned and, directly after Submit, the streak. */
export function Achievement({ session, isNew }: { session: PracticeSession; isNew: boolean }) {
  const styles = useStyles();
  const { current } = useStreak();
  const sessions = useSessions();
  const medal = findMedalEarnedBy(sessions, session);
  const streakText = t('result.streak', { count: current });

  if (medal) {
    const passes = t('medals.passes', { count: PASS_COUNT_BY_TIER[medal.tier] });
    return (
      <Card variant="warning" style={styles.medalCard}>
        <ListRow
          leading={<EarnedMedal medal={medal} />}
          title={formatMedalName(medal.tier)}
          subtitle={`${formatCellName(medal)} · ${passes}`}
          trailing={
            isNew && (
              <View accessible aria-label={streakText}>
                <Badge icon="flame" tone="warning" label={String(current)} />
              </View>
            )
          }
        />
      </Card>
    );
  }
  if (!isNew) return null;
  return (
    <Card variant="list">
      <ListRow
        leading={<IconTile icon="flame" color="streak" />}
        title={streakText}
        subtitle={describeMedalProgress(sessions, session) ?? t('result.streakKept')}
      />
    </Card>
  );
}
