import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/ui/Header.styles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  leaveAction?: 'back' | 'close' | 'none';
  trailing?: ReactNode;
}

export function ScreenHeader({ title, leaveAction = 'back', trailing }: ScreenHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leaveAction !== 'none' && (
          <IconButton
            icon={leaveAction === 'back' ? 'chevron-back' : 'close'}
            label={t(`common.${leaveAction}`)}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <AppText
        role={title ? 'heading' : undefined}
        variant="bodyStrong"
        align="center"
        numberOfLines={3}
        maxFontSizeMultiplier={1.4}
        style={layout.fill}
      >
        {title}
      </AppText>
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}
