import { View } from 'react-native';
import type { TestRun } from '../../domain/tests/testRun';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/tests/TestRunner.styles';

/** One segment for each item of the round. */
export function RoundProgress({ run }: { run: TestRun }) {
  const styles = useStyles();

  function getSegmentStyle(position: number) {
    const verdict = run.answers[position]?.verdict;
    if (verdict) return verdict === 'incorrect' ? styles.missedSegment : styles.correctSegment;
    return position === run.position && styles.currentSegment;
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('tests.question.progress')}
      aria-valuemin={0}
      aria-valuemax={run.itemIndexes.length}
      aria-valuenow={run.answers.length}
      style={styles.segments}
    >
      {run.itemIndexes.map((itemIndex, position) => (
        <View key={itemIndex} style={[styles.segment, getSegmentStyle(position)]} />
      ))}
    </View>
  );
}
