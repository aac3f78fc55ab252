import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { getTint, type ColorName } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'other', size = 40 }: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = getTint(colors[color]);
  return (
    <View
      style={[
        layout.center,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={size / 2} color={color} />
    </View>
  );
}
