import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { calculatePercentage, getRoundSize } from '../../domain/tests/testProgress';
import { listMistakes, listResults, type TestRun } from '../../domain/tests/testRun';
import type { MemorizationTest } from '../../domain/types';
import { useTestProgress } from '../../hooks/tests/useTestProgress';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { clearRun, startRound } from '../../store/testRunActions';
import { useStyles } from '../../styles/tests/TestRunner.styles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FooterActions } from '../ui/FooterActions';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AnsweredItems } from './AnsweredItems';
import { TestScoreRing } from './TestScoreRing';

export function TestResult({ test, run }: { test: MemorizationTest; run: TestRun }) {
  const styles = useStyles();
  const account = useAccount();
  const navigation = useNavigation();
  const progress = useTestProgress(test);
  const missedIndexes = listMistakes(run).map(({ itemIndex }) => itemIndex);
  const knownIndexes = listResults(run).flatMap(({ itemIndex, isCorrect }) =>
    isCorrect ? [itemIndex] : [],
  );
  const total = run.answers.length;
  const itemCount = test.items.length;
  const hasNextRound = progress.unseenCount > 0 || getRoundSize(itemCount) < itemCount;
  const hasMistakes = missedIndexes.length > 0;

  useEffect(
    () => navigation.addListener('beforeRemove', () => clearRun(account, test.id)),
    [account, navigation, test.id],
  );

  const continueButton = hasNextRound ? (
    <Button
      label={t('tests.result.nextRound')}
      onPress={() => startRound(account, test, run.isReversed)}
    />
  ) : (
    <Button
      label={t('tests.result.repeat', { count: missedIndexes.length })}
      onPress={() => startRound(account, test, run.isReversed, missedIndexes)}
    />
  );
  const doneProps = { label: t('common.done'), onPress: () => navigation.goBack() };
  const footer =
    hasNextRound || hasMistakes ? (
      <FooterActions
        primary={continueButton}
        secondary={<Button {...doneProps} variant="plain" />}
      />
    ) : (
      <Button {...doneProps} />
    );

  return (
    <Screen header={<ScreenHeader title={test.title} leaveAction="close" />} footer={footer}>
      <Card variant="hero" style={styles.summaryCard}>
        <TestScoreRing score={calculatePercentage(listResults(run))} size="large" />
        <AppText role="heading" variant="heading" align="center">
          {hasMistakes
            ? t('tests.result.partial', { correct: knownIndexes.length, total })
            : t('tests.result.perfect')}
        </AppText>
        {total < itemCount && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('tests.overview.knownOf', { known: progress.knownCount, total: itemCount })}
          </AppText>
        )}
      </Card>
      <AnsweredItems
        kind="missed"
        test={test}
        itemIndexes={missedIndexes}
        isReversed={run.isReversed}
      />
      <AnsweredItems
        kind="known"
        test={test}
        itemIndexes={knownIndexes}
        isReversed={run.isReversed}
      />
    </Screen>
  );
}
