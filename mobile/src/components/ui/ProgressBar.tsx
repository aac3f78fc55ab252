import { View } from 'react-native';
import type { ColorName } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { useStyles } from '../../styles/ui/ProgressBar.styles';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Omit it when adjacent text states the value. */
  label?: string;
  color?: ColorName;
}

export function ProgressBar({ progress, label, color = 'action' }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
