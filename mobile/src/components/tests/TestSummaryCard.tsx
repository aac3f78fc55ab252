import { View } from 'react-native';
import type { TestProgress } from '../../domain/tests/testProgress';
import type { MemorizationTest } from '../../domain/types';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';

interface TestSummaryCardProps {
  test: MemorizationTest;
  progress: TestProgress;
}

export function TestSummaryCard({ test, progress }: TestSummaryCardProps) {
  const { knownCount, lastRoundScore } = progress;
  const itemCount = test.items.length;
  return (
    <Card variant="hero">
      <View style={layout.row}>
        <IconTile icon="albums-outline" color="accent" />
        <AppText variant="overline" color="textSecondary" style={layout.fill}>
          {t('tests.itemCount', { count: itemCount })}
        </AppText>
      </View>
      <AppText role="heading" variant="heading">
        {test.title}
      </AppText>
      {lastRoundScore === null ? (
        <AppText color="textSecondary">{t('tests.overview.intro')}</AppText>
      ) : (
        <>
          <ProgressBar progress={knownCount / itemCount} color="success" />
          <AppText variant="caption" color="textSecondary">
            {t('tests.overview.lastRound', {
              known: knownCount,
              total: itemCount,
              score: lastRoundScore,
            })}
          </AppText>
        </>
      )}
    </Card>
  );
}
