import { t } from '../../locales/i18n';
import { AppText } from '../ui/AppText';
import { Ring } from '../ui/Ring';

const GOOD_SCORE = 60;

interface TestScoreRingProps {
  score: number;
  size: 'small' | 'large';
}

export function TestScoreRing({ score, size }: TestScoreRingProps) {
  const ring = {
    progress: score / 100,
    color: score >= GOOD_SCORE ? 'success' : 'accent',
  } as const;
  return size === 'small' ? (
    <Ring {...ring} size={44} strokeWidth={4}>
      <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
        {score}
      </AppText>
    </Ring>
  ) : (
    <Ring {...ring} size={148} strokeWidth={11} isRevealed label={t('tests.score', { score })}>
      <AppText variant="score" allowFontScaling={false}>
        {t('tests.percentage', { score })}
      </AppText>
    </Ring>
  );
}
