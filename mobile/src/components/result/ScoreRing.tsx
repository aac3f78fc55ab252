import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { PASSING_SCORE } from '../../domain/scoring/keywordScore';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { t } from '../../locales/i18n';
import { motion, tabularDigits } from '../../styles/theme';
import { AppText } from '../ui/AppText';
import { Ring } from '../ui/Ring';

const FRAME_COUNT = 20;

function CountingScore({ score, isCompact }: { score: number; isCompact: boolean }) {
  const [step, setStep] = useState(useReducedMotion() ? FRAME_COUNT : 0);
  useEffect(() => {
    if (step === FRAME_COUNT) return;
    const timeout = setTimeout(() => setStep(step + 1), motion.revealDurationMs / FRAME_COUNT);
    return () => clearTimeout(timeout);
  }, [step]);
  const easedProgress = 1 - (1 - step / FRAME_COUNT) ** 3;
  return (
    <AppText
      variant={isCompact ? 'title' : 'score'}
      maxFontSizeMultiplier={1.1}
      style={tabularDigits}
    >
      {Math.round(score * easedProgress)}
    </AppText>
  );
}

/** The ring shrinks on a narrow screen, so that the text beside it keeps its width. */
export function useScoreRingLayout() {
  const isCompact = useIsNarrow();
  return { isCompact, size: isCompact ? 88 : 112, strokeWidth: isCompact ? 6 : 8 };
}

export function ScoreRing({ score, caption }: { score: number; caption?: string }) {
  const { isCompact, size, strokeWidth } = useScoreRingLayout();
  return (
    <Ring
      progress={score / 100}
      size={size}
      strokeWidth={strokeWidth}
      color={score >= PASSING_SCORE ? 'success' : 'accent'}
      label={[t('result.scoreLabel', { score }), caption].filter(Boolean).join('. ')}
      isRevealed
    >
      <CountingScore score={score} isCompact={isCompact} />
      {caption ? (
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1}>
          {caption}
        </AppText>
      ) : null}
    </Ring>
  );
}
