import { View } from 'react-native';
import { useStore } from 'zustand';
import { useApp } from '../../hooks/useApp';
import { t } from '../../locales/i18n';
import type { ThemePreference } from '../../store/appStore';
import { useStyles } from '../../styles/settings/ThemePicker.styles';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const OPTIONS: { theme: ThemePreference; icon: IconName }[] = [
  { theme: 'system', icon: 'phone-portrait-outline' },
  { theme: 'light', icon: 'sunny-outline' },
  { theme: 'dark', icon: 'moon-outline' },
];

export function ThemePicker() {
  const styles = useStyles();
  const { device } = useApp();
  const selectedTheme = useStore(device, (state) => state.theme);
  return (
    <View role="radiogroup" aria-label={t('settings.theme.title')} style={styles.options}>
      {OPTIONS.map(({ theme, icon }) => {
        const isSelected = theme === selectedTheme;
        const color = isSelected ? 'onAction' : 'text';
        return (
          <Touchable
            key={theme}
            role="radio"
            label={t(`settings.theme.${theme}`)}
            aria-checked={isSelected}
            onPress={() => device.setState({ theme })}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon name={icon} color={color} />
            <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.6}>
              {t(`settings.theme.${theme}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
