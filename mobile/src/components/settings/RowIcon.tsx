import type { ColorName } from '../../styles/palettes';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

export function RowIcon({ icon, color }: { icon: IconName; color?: ColorName }) {
  return <IconTile icon={icon} color={color} size={36} />;
}
