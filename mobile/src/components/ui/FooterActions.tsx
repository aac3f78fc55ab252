import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShort } from '../../hooks/useIsShort';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/ui/FooterActions.styles';

interface FooterActionsProps {
  primary: ReactNode;
  secondary: ReactNode;
  /** Puts the buttons side by side in a tall window too. */
  isInline?: boolean;
}

/** Two buttons, side by side in a short window if their labels fit, and stacked otherwise. */
export function FooterActions({ primary, secondary, isInline = false }: FooterActionsProps) {
  const styles = useStyles();
  const isShort = useIsShort();
  return (
    <View style={isInline || isShort ? styles.row : layout.tightStack}>
      <View style={layout.grow}>{primary}</View>
      {secondary}
    </View>
  );
}
