import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { heroTheme, ThemeContext } from '../../styles/theme';
import { useStyles } from '../../styles/ui/Card.styles';

interface CardProps {
  /** `list` has less vertical padding, for rows that bring their own. */
  variant?: 'default' | 'list' | 'inset' | 'warning' | 'hero';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function CardSurface({ variant = 'default', style, children }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles[variant], style]}>{children}</View>;
}

export function Card(props: CardProps) {
  const surface = <CardSurface {...props} />;
  return props.variant === 'hero' ? (
    <ThemeContext value={heroTheme}>{surface}</ThemeContext>
  ) : (
    surface
  );
}
