import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { SCORE_DIMENSIONS, type InDepthScore } from '../../domain/types';
import { PASSING_SCORE } from '../../domain/scoring/keywordScore';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { heroPalette } from '../../styles/palettes';
import { MIN_TEXT_WIDTH, useStyles } from '../../styles/result/ScoreCard.styles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Ring } from '../ui/Ring';
import { ScoreRing, useScoreRingLayout } from './ScoreRing';

const MAX_SUB_SCORE = 10;

function DimensionRow({ name, score }: { name: string; score: number | undefined }) {
  const label = score === undefined ? name : t('result.inDepth.dimensionLabel', { name, score });
  return (
    <View accessible aria-label={label} style={layout.tightStack}>
      <View style={layout.tightRow}>
        <AppText variant="caption" style={layout.fill}>
          {name}
        </AppText>
        <AppText variant="captionStrong">
          {score ?? '–'}
          <AppText variant="caption" color="textSecondary">
            /{MAX_SUB_SCORE}
          </AppText>
        </AppText>
      </View>
      <ProgressBar progress={(score ?? 0) / MAX_SUB_SCORE} color="accent" />
    </View>
  );
}

/** With a null `score`, shows the same card while the score is on its way. */
export function InDepthScoreCard({ score }: { score: InDepthScore | null }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { isCompact, size, strokeWidth } = useScoreRingLayout();
  return (
    <Card variant="hero" style={[styles.card, styles.centered, isCompact && styles.compact]}>
      {score ? (
        <ScoreRing
          score={score.overall}
          caption={t(
            score.overall >= PASSING_SCORE ? 'result.inDepth.passed' : 'result.inDepth.notPassed',
          )}
        />
      ) : (
        <Ring progress={0} size={size} strokeWidth={strokeWidth} label={t('common.loading')}>
          <ActivityIndicator color={heroPalette.accent} />
        </Ring>
      )}
      <View style={[styles.dimensions, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        {SCORE_DIMENSIONS.map((dimension) => (
          <DimensionRow
            key={dimension}
            name={t(`result.inDepth.dimension.${dimension}`)}
            score={score?.[dimension]}
          />
        ))}
      </View>
    </Card>
  );
}
