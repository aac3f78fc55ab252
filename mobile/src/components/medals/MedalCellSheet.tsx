import { View } from 'react-native';
import {
  getMedals,
  MEDAL_TIERS,
  PASS_COUNT_BY_TIER,
  type MedalCell,
} from '../../domain/progress/medals';
import { formatLocalDate } from '../../locales/format';
import { t } from '../../locales/i18n';
import { formatCellName, formatMedalName } from '../../locales/medalText';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/medals/MedalCellSheet.styles';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { MedalImage } from '../ui/MedalImage';
import { Section } from '../ui/Section';
import { SessionListSheet } from './SessionListSheet';

function TierList({ cell }: { cell: MedalCell }) {
  const styles = useStyles();
  const medals = getMedals(cell);
  return (
    <View style={layout.stack}>
      <View>
        {MEDAL_TIERS.map((tier) => {
          const earnedOn = medals.find((medal) => medal.tier === tier)?.session.localDate;
          return (
            <ListRow
              key={tier}
              leading={
                <View style={!earnedOn && styles.unearned}>
                  <MedalImage tier={tier} size={40} />
                </View>
              }
              title={formatMedalName(tier)}
              subtitle={
                earnedOn
                  ? t('medals.earnedOn', { date: formatLocalDate(earnedOn, 'd MMMM yyyy') })
                  : t('medals.remaining', { count: PASS_COUNT_BY_TIER[tier] - cell.passes.length })
              }
            />
          );
        })}
      </View>
      <Section title={t('medals.passedSessions')} detail={String(cell.passes.length)}>
        {cell.passes.length === 0 && (
          <AppText color="textSecondary">{t('medals.noPasses')}</AppText>
        )}
      </Section>
    </View>
  );
}

export function MedalCellSheet({ cell, onClose }: { cell: MedalCell; onClose: () => void }) {
  return (
    <SessionListSheet
      title={formatCellName(cell)}
      sessions={cell.passes}
      describeSession={({ localDate }) => formatLocalDate(localDate, 'd MMM yyyy')}
      header={<TierList cell={cell} />}
      onClose={onClose}
    />
  );
}
