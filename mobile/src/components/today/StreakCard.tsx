import { View } from 'react-native';
import { getWeekDates } from '../../domain/time/calendar';
import { useToday } from '../../hooks/useAccount';
import { useStreak } from '../../hooks/useStreak';
import { formatLocalDate } from '../../locales/format';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { useStyles } from '../../styles/today/StreakCard.styles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

export function StreakCard() {
  const styles = useStyles();
  const today = useToday();
  const { current, best, activeDates } = useStreak();
  return (
    <Card>
      <View style={layout.wrap}>
        <Icon
          name={current > 0 ? 'flame' : 'flame-outline'}
          size={24}
          color={current > 0 ? 'streak' : 'textSecondary'}
        />
        <AppText variant="section" style={layout.grow}>
          {t('today.streak.days', { count: current })}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {best > 0 ? t('today.streak.best', { count: best }) : t('today.streak.none')}
        </AppText>
      </View>
      <View style={styles.week}>
        {getWeekDates(today).map((date) => {
          const isActive = activeDates.has(date);
          const day = formatLocalDate(date, 'EEEE');
          return (
            <View
              key={date}
              accessible
              aria-label={t(isActive ? 'today.streak.practised' : 'today.streak.notPractised', {
                day,
              })}
              style={styles.day}
            >
              <View
                style={[styles.marker, isActive ? styles.active : date === today && styles.today]}
              >
                {isActive && <Icon name="checkmark" size={17} color="onAction" />}
              </View>
              <AppText variant="label" color={date === today ? 'text' : 'textSecondary'}>
                {formatLocalDate(date, 'EEEEE')}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
