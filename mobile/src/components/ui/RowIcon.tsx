import type { ColorName } from '../../styles/palettes';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

export function RowIcon({ icon, color }: { icon: IconName; color?: ColorName }) {
  return <IconTile icon={icon} color={color} size={36} />;
}
