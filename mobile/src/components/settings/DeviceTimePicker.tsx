import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import {
  formatTimeOfDay,
  parseTimeOfDay,
  serializeTimeOfDay,
} from '../../domain/reminders/timeOfDay';
import { t } from '../../locales/i18n';
import type { TimePickerProps } from '../../services/types';
import { useStyles } from '../../styles/settings/DeviceTimePicker.styles';
import { useTheme } from '../../styles/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Touchable } from '../ui/Touchable';

/** iOS shows its wheel inline. Android has only a dialog, so a row opens it. */
export function DeviceTimePicker({ time, onChange }: TimePickerProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const pickerProps = {
    mode: 'time' as const,
    value: parseTimeOfDay(time),
    onValueChange: (_: unknown, date: Date) => onChange(serializeTimeOfDay(date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={t('reminders.time.label')}
        display="spinner"
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.wheel}
      />
    );
  }
  return (
    <Touchable
      label={`${t('reminders.time.label')}, ${formatTimeOfDay(time)}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={styles.card}
    >
      <View>
        <AppText variant="overline" color="textSecondary">
          {t('reminders.time.everyDay')}
        </AppText>
        <AppText variant="score">{formatTimeOfDay(time)}</AppText>
      </View>
      <Badge label={t('reminders.time.change')} icon="time-outline" tone="outline" />
    </Touchable>
  );
}
