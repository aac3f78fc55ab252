import { useStore } from 'zustand';
import { useApp } from '../../hooks/useApp';
import { t } from '../../locales/i18n';
import { TilePicker } from '../ui/TilePicker';

const THEME_ICONS = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function ThemePicker() {
  const { device } = useApp();
  const selectedTheme = useStore(device, (state) => state.theme);
  return (
    <TilePicker
      label={t('settings.theme.title')}
      options={THEME_ICONS.map((theme) => ({
        ...theme,
        label: t(`settings.theme.${theme.value}`),
      }))}
      selectedValue={selectedTheme}
      onSelect={(theme) => device.setState({ theme })}
    />
  );
}
