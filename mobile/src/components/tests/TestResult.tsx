import { useNavigation } from '@react-navigation/native';
import { Fragment, useEffect } from 'react';
import { calculatePercentage, getRoundSize } from '../../domain/tests/testProgress';
import { getFlashcard, listMistakes, listResults, type TestRun } from '../../domain/tests/testRun';
import type { MemorizationTest } from '../../domain/types';
import { useTestProgress } from '../../hooks/tests/useTestProgress';
import { useAccount } from '../../hooks/useAccount';
import { t } from '../../locales/i18n';
import { clearRun, startRound } from '../../store/testRunActions';
import { useStyles } from '../../styles/tests/TestRunner.styles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Section } from '../ui/Section';
import { TestScoreRing } from './TestScoreRing';

export function TestResult({ test, run }: { test: MemorizationTest; run: TestRun }) {
  const styles = useStyles();
  const account = useAccount();
  const navigation = useNavigation();
  const progress = useTestProgress(test);
  const missedIndexes = listMistakes(run).map(({ itemIndex }) => itemIndex);
  const total = run.answers.length;
  const itemCount = test.items.length;
  const hasNextRound = progress.unseenCount > 0 || getRoundSize(itemCount) < itemCount;
  const hasMistakes = missedIndexes.length > 0;

  useEffect(
    () => navigation.addListener('beforeRemove', () => clearRun(account, test.id)),
    [account, navigation, test.id],
  );

  const footer = (
    <>
      {hasNextRound && (
        <Button
          label={t('tests.result.nextRound')}
          onPress={() => startRound(account, test, run.isReversed)}
        />
      )}
      {!hasNextRound && hasMistakes && (
        <Button
          label={t('tests.result.repeat', { count: missedIndexes.length })}
          onPress={() => startRound(account, test, run.isReversed, missedIndexes)}
        />
      )}
      <Button
        label={t('common.done')}
        variant={hasNextRound || hasMistakes ? 'plain' : 'primary'}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={test.title} leaveAction="close" />} footer={footer}>
      <Card variant="hero" style={[styles.summaryCard, !hasMistakes && styles.questionCard]}>
        <TestScoreRing score={calculatePercentage(listResults(run))} size="large" />
        <AppText role="heading" variant="heading" align="center">
          {hasMistakes
            ? t('tests.result.partial', { correct: total - missedIndexes.length, total })
            : t('tests.result.perfect')}
        </AppText>
        {total < itemCount && (
          <AppText variant="caption" color="textSecondary" align="center">
            {t('tests.overview.knownOf', { known: progress.knownCount, total: itemCount })}
          </AppText>
        )}
      </Card>
      {hasMistakes && (
        <Section title={t('tests.result.missed')} detail={String(missedIndexes.length)}>
          <Card variant="list">
            {missedIndexes.map((itemIndex, position) => {
              const { question, answer } = getFlashcard(test, itemIndex, run.isReversed);
              return (
                <Fragment key={itemIndex}>
                  {position > 0 && <Divider />}
                  <ListRow title={question} subtitle={answer} />
                </Fragment>
              );
            })}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
