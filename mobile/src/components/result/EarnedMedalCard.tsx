import { useEffect, useState } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { findMedalEarnedBy, PASS_COUNT_BY_TIER, type Medal } from '../../domain/progress/medals';
import type { PracticeSession } from '../../domain/types';
import { useAccount, useSessions } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { formatCellName, formatMedalName } from '../../locales/medalText';
import { playHaptic } from '../../services/feedback/haptics';
import { useStyles } from '../../styles/result/EarnedMedalCard.styles';
import { motion } from '../../styles/theme';
import { Card } from '../ui/Card';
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

/** Renders nothing unless `session` earned a medal. */
export function EarnedMedalCard({ session }: { session: PracticeSession }) {
  const styles = useStyles();
  const medal = findMedalEarnedBy(useSessions(), session);
  if (!medal) return null;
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
