import { useEffect, useState } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import {
  findMedalEarnedBy,
  getMedalCell,
  getNextTier,
  PASS_COUNT_BY_TIER,
  type Medal,
  type MedalCell,
  type MedalTier,
} from '../../domain/progress/medals';
import type { PracticeSession } from '../../domain/types';
import { useAccount, useSessions } from '../../hooks/useAccount';
import { useStreak } from '../../hooks/useStreak';
import { t } from '../../locales/i18n';
import { formatCellName, formatMedalName } from '../../locales/medalText';
import { playHaptic } from '../../services/feedback/haptics';
import { useStyles } from '../../styles/result/Achievement.styles';
import { motion } from '../../styles/theme';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { MedalImage } from '../ui/MedalImage';
import { Ring } from '../ui/Ring';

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

function MedalCard({ medal }: { medal: Medal }) {
  const styles = useStyles();
  const passes = t('medals.passes', { count: PASS_COUNT_BY_TIER[medal.tier] });
  return (
    <Card variant="warning" style={styles.medalCard}>
      <ListRow
        leading={<EarnedMedal medal={medal} />}
        title={formatMedalName(medal.tier)}
        subtitle={`${formatCellName(medal)}\n${passes}`}
      />
    </Card>
  );
}

function MedalProgressRow({ cell, tier }: { cell: MedalCell; tier: MedalTier }) {
  const requiredCount = PASS_COUNT_BY_TIER[tier];
  return (
    <ListRow
      leading={
        <Ring progress={cell.passes.length / requiredCount} size={40} strokeWidth={3} isRevealed>
          <MedalImage tier={tier} size={26} />
        </Ring>
      }
      title={t('result.medalProgress', {
        count: requiredCount - cell.passes.length,
        tier: t(`medals.tier.${tier}`),
      })}
      subtitle={formatCellName(cell)}
    />
  );
}

/** Shows the medal that the session earned and, directly after Submit, the progress that it made. */
export function Achievement({ session, isNew }: { session: PracticeSession; isNew: boolean }) {
  const { current } = useStreak();
  const sessions = useSessions();
  const medal = findMedalEarnedBy(sessions, session);
  const cell = getMedalCell(sessions, session.category, session.difficulty);
  const nextTier = session.isPassed && !medal ? getNextTier(cell) : undefined;
  return (
    <>
      {medal && <MedalCard medal={medal} />}
      {isNew && (
        <ListCard>
          <ListRow
            leading={<IconTile icon="flame" color="streak" />}
            title={t('result.streak', { count: current })}
            subtitle={t('result.streakKept')}
          />
          {nextTier && <MedalProgressRow cell={cell} tier={nextTier} />}
        </ListCard>
      )}
    </>
  );
}
