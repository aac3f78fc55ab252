import {
  findMedalEarnedBy,
  getMedalCell,
  getNextTier,
  PASS_COUNT_BY_TIER,
  type MedalCell,
  type MedalTier,
} from '../../domain/progress/medals';
import type { PracticeSession } from '../../domain/types';
import { useSessions } from '../../hooks/useAccount';
import { useStreak } from '../../hooks/useStreak';
import { t } from '../../locales/i18n';
import { formatCellName } from '../../locales/medalText';
import { IconTile } from '../ui/IconTile';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { MedalImage } from '../ui/MedalImage';
import { Ring } from '../ui/Ring';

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

/** The streak and the next medal, as they stand directly after `session`. */
export function ProgressCard({ session }: { session: PracticeSession }) {
  const { current } = useStreak();
  const sessions = useSessions();
  const medal = findMedalEarnedBy(sessions, session);
  const cell = getMedalCell(sessions, session.category, session.difficulty);
  const nextTier = session.isPassed && !medal ? getNextTier(cell) : undefined;
  return (
    <ListCard>
      <ListRow
        leading={<IconTile icon="flame" color="streak" />}
        title={t('result.streak', { count: current })}
        subtitle={t('result.streakKept')}
      />
      {nextTier && <MedalProgressRow cell={cell} tier={nextTier} />}
    </ListCard>
  );
}
