import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { PASSING_SCORE } from '../../domain/scoring/keywordScore';
import { t } from '../../locales/i18n';
import { motion } from '../../styles/theme';
import { AppText } from '../ui/AppText';
import { Ring } from '../ui/Ring';

const COUNT_STEP_COUNT = 20;

function CountingScore({ score }: { score: number }) {
  const [step, setStep] = useState(useReducedMotion() ? COUNT_STEP_COUNT : 0);
  useEffect(() => {
    if (step === COUNT_STEP_COUNT) return;
    const timeout = setTimeout(() => setStep(step + 1), motion.revealDurationMs / COUNT_STEP_COUNT);
    return () => clearTimeout(timeout);
  }, [step]);
  const easedProgress = 1 - (1 - step / COUNT_STEP_COUNT) ** 3;
  return <AppText variant="score">{Math.round(score * easedProgress)}</AppText>;
}

interface ScoreRingProps {
  score: number;
  size: number;
  caption?: string;
}

export function ScoreRing({ score, size, caption }: ScoreRingProps) {
  return (
    <Ring
      progress={score / 100}
      size={size}
      strokeWidth={8}
      color={score >= PASSING_SCORE ? 'success' : 'accent'}
      label={[t('result.scoreLabel', { score }), caption].filter(Boolean).join('. ')}
      isRevealed
    >
      <CountingScore score={score} />
      {caption ? (
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.2}>
          {caption}
        </AppText>
      ) : null}
    </Ring>
  );
}
