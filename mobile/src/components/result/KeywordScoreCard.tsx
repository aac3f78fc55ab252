import { View } from 'react-native';
import {
  MIN_WORD_COUNT,
  PASSING_SCORE,
  SHORT_TRANSCRIPT_MAX_SCORE,
} from '../../domain/scoring/keywordScore';
import { countWords } from '../../domain/text/tokenize';
import type { KeywordScore } from '../../domain/types';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { t } from '../../locales/i18n';
import { useStyles } from '../../styles/result/ScoreCard.styles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ScoreRing } from './ScoreRing';

interface KeywordScoreCardProps {
  keywordScore: KeywordScore;
  transcript: string;
  isFallback: boolean;
}

function getVerdict(score: number): string {
  if (score >= PASSING_SCORE) return t('result.passed');
  return t(score > SHORT_TRANSCRIPT_MAX_SCORE ? 'result.almost' : 'result.notPassed');
}

export function KeywordScoreCard({ keywordScore, transcript, isFallback }: KeywordScoreCardProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { score, covered, missed } = keywordScore;
  const termCount = t('result.termCount', {
    covered: covered.length,
    total: covered.length + missed.length,
  });
  return (
    <>
      <Card style={styles.card}>
        <ScoreRing score={score} size={isNarrow ? 88 : 104} />
        <View style={styles.verdict}>
          <AppText variant="overline" color="textSecondary">
            {t(isFallback ? 'result.fallbackScore' : 'result.keywordScore')}
          </AppText>
          <AppText role="heading" variant="heading">
            {getVerdict(score)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {score >= PASSING_SCORE ? termCount : `${termCount} · ${t('result.passMark')}`}
          </AppText>
        </View>
      </Card>
      {countWords(transcript) < MIN_WORD_COUNT && <Notice message={t('result.capped')} />}
    </>
  );
}
