import type { MedalCell, MedalTier } from '../domain/progress/medals';
import { formatDifficulty } from './format';
import { t } from './i18n';

export function formatCellName({ category, difficulty }: Omit<MedalCell, 'passes'>): string {
  return t('medals.cell', {
    category: t(`common.category.${category}`),
    difficulty: formatDifficulty(difficulty),
  });
}

export function formatMedalName(tier: MedalTier): string {
  return t('medals.medal', { tier: t(`medals.tier.${tier}`) });
}
