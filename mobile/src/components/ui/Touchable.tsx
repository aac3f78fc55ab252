import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../styles/ui/Touchable.styles';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role, a label, a 44-point target and a pressed state. */
export function Touchable({ label, role = 'button', style, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}
