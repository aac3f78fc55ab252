import { useWindowDimensions, View } from 'react-native';
import {
  MIN_WORD_COUNT,
  PASSING_SCORE,
  SHORT_TRANSCRIPT_MAX_SCORE,
} from '../../domain/scoring/keywordScore';
import { countWords } from '../../domain/text/tokenize';
import type { KeywordScore } from '../../domain/types';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { MIN_TEXT_WIDTH, useStyles } from '../../styles/result/ScoreCard.styles';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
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
  const { fontScale } = useWindowDimensions();
  const { score, covered, missed } = keywordScore;
  const termCount = t('result.termCount', {
    covered: covered.length,
    total: covered.length + missed.length,
  });
  return (
    <>
      <Card style={styles.card}>
        <ScoreRing score={score} />
        <View style={[styles.verdict, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="overline" color="textSecondary">
            {t('result.keywordScore')}
          </AppText>
          <AppText role="heading" variant="heading">
            {getVerdict(score)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {termCount}
          </AppText>
          {score < PASSING_SCORE && (
            <AppText variant="caption" color="textSecondary">
              {t('result.passMark')}
            </AppText>
          )}
          {isFallback && (
            <View style={layout.wrap}>
              <Badge label={t('result.fallback.label')} />
            </View>
          )}
        </View>
      </Card>
      {countWords(transcript) < MIN_WORD_COUNT && <Notice message={t('result.capped')} />}
    </>
  );
}
