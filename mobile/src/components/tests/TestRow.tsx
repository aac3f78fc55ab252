import { useNavigation } from '@react-navigation/native';
import type { TestProgress } from '../../domain/tests/testProgress';
import { isRunFinished, type TestRun } from '../../domain/tests/testRun';
import type { MemorizationTest } from '../../domain/types';
import { useTestProgress } from '../../hooks/tests/useTestProgress';
import { useTestRun } from '../../hooks/tests/useTestRun';
import { t } from '../../locales/i18n';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { TestScoreRing } from './TestScoreRing';

function describeStatus(progress: TestProgress, run: TestRun | undefined): string {
  if (run && !isRunFinished(run)) {
    return t('tests.row.paused', { number: run.position + 1, total: run.itemIndexes.length });
  }
  if (progress.score === null) return t('tests.row.notStarted');
  const { missedCount, unseenCount } = progress;
  const remaining = [
    missedCount > 0 && t('tests.row.missed', { count: missedCount }),
    unseenCount > 0 && t('tests.row.unseen', { count: unseenCount }),
  ].filter(Boolean);
  return remaining.length > 0 ? remaining.join(' · ') : t('tests.row.allKnown');
}

export function TestRow({ test }: { test: MemorizationTest }) {
  const navigation = useNavigation();
  const progress = useTestProgress(test);
  const status = describeStatus(progress, useTestRun(test.id));
  const { score } = progress;
  const subtitle = `${t('tests.itemCount', { count: test.items.length })} · ${status}`;
  const scoreLabel = score === null ? [] : [t('tests.score', { score })];
  return (
    <Card variant="list">
      <ListRow
        title={test.title}
        subtitle={subtitle}
        label={[test.title, subtitle, ...scoreLabel].join(', ')}
        leading={
          score === null ? (
            <IconTile icon="albums-outline" color="accent" size={44} />
          ) : (
            <TestScoreRing score={score} size="small" />
          )
        }
        onPress={() => navigation.navigate('TestRunner', { testId: test.id })}
      />
    </Card>
  );
}
