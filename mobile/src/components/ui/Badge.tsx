import { View } from 'react-native';
import { layout } from '../../styles/layout';
import type { ColorName } from '../../styles/palettes';
import { useStyles } from '../../styles/ui/Badge.styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type BadgeTone = 'neutral' | 'outline' | 'success' | 'accent' | 'warning';

const COLOR_BY_TONE: Record<BadgeTone, ColorName> = {
  neutral: 'text',
  outline: 'text',
  success: 'success',
  accent: 'accent',
  warning: 'warning',
};

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      {icon && <Icon name={icon} size={14} color={COLOR_BY_TONE[tone]} />}
      <AppText variant="captionStrong" color={COLOR_BY_TONE[tone]} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}
