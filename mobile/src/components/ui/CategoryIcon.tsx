import type { Category } from '../../domain/types';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export const ICON_BY_CATEGORY: Record<Category, IconName> = {
  science: 'flask-outline',
  history: 'hourglass-outline',
  economics: 'trending-up-outline',
  technology: 'hardware-chip-outline',
  arts: 'color-palette-outline',
  philosophy: 'bulb-outline',
  health: 'pulse-outline',
  other: 'compass-outline',
};

export function CategoryIcon({ category, size }: { category: Category; size?: number }) {
  return <IconTile icon={ICON_BY_CATEGORY[category]} color={category} size={size} />;
}
