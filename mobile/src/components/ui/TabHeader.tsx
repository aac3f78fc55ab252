import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/ui/Header.styles';
import { AppText } from './AppText';

interface TabHeaderProps {
  title: string;
  subtitle: string;
  actions?: ReactNode;
}

export function TabHeader({ title, subtitle, actions }: TabHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={layout.fill}>
        <AppText role="heading" variant="title" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {subtitle}
        </AppText>
      </View>
      {actions}
    </View>
  );
}
