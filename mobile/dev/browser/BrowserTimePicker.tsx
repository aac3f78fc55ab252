import { View } from 'react-native';
import { AppText } from '../../src/components/ui/AppText';
import { t } from '../../src/locales/i18n';
import type { TimePickerProps } from '../../src/services/types';
import { layout } from '../../src/styles/layout';
import { useStyles } from '../../src/styles/settings/DeviceTimePicker.styles';
import { typography, useTheme } from '../../src/styles/theme';

export function BrowserTimePicker({ time, onChange }: TimePickerProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { fontSize, fontWeight } = typography.score;
  return (
    <View style={styles.card}>
      <View style={layout.fill}>
        <AppText variant="overline" color="textSecondary">
          {t('reminders.time.everyDay')}
        </AppText>
        <input
          type="time"
          aria-label={t('reminders.time.label')}
          defaultValue={time}
          // The value is empty while the time is incomplete.
          onChange={({ target }) => target.value && onChange(target.value)}
          style={{
            width: '100%',
            padding: 0,
            border: 'none',
            background: 'none',
            color: colors.text,
            colorScheme: isDark ? 'dark' : 'light',
            fontFamily: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
            fontSize,
            fontWeight,
          }}
        />
      </View>
    </View>
  );
}
