import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/ui/Section.styles';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  detail?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, detail, trailing, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <View style={layout.wrap}>
        <AppText role="heading" variant="section" style={[layout.grow, layout.shrink]}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {children}
    </View>
  );
}
