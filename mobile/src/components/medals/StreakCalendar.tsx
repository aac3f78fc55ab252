import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  getMonth,
  getMonthWeeks,
  getNextMonth,
  getPreviousMonth,
  getWeekDates,
} from '../../domain/time/calendar';
import type { LocalDate } from '../../domain/time/localDate';
import { formatLocalDate } from '../../locales/format';
import { t } from '../../locales/i18n';
import { layout } from '../../styles/layout';
import { MIN_INSET_WIDTH, useStyles } from '../../styles/medals/StreakCalendar.styles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

interface StreakCalendarProps {
  activeDates: ReadonlySet<LocalDate>;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

function CalendarDay({
  date,
  activeDates,
  today,
  onSelect,
}: StreakCalendarProps & { date: LocalDate }) {
  const styles = useStyles();
  const isActive = activeDates.has(date);
  const marker = (
    <View style={[styles.marker, isActive ? styles.active : date === today && styles.today]}>
      <AppText
        variant={isActive ? 'captionStrong' : 'caption'}
        color={isActive ? 'onAction' : 'textSecondary'}
        maxFontSizeMultiplier={1.4}
      >
        {formatLocalDate(date, 'd')}
      </AppText>
    </View>
  );
  if (!isActive) {
    return (
      <View aria-hidden style={styles.day}>
        {marker}
      </View>
    );
  }
  return (
    <Touchable
      label={t('medals.history.dayLabel', { date: formatLocalDate(date, 'EEEE d MMMM') })}
      onPress={() => onSelect(date)}
      style={styles.day}
    >
      {marker}
    </Touchable>
  );
}

export function StreakCalendar(props: StreakCalendarProps) {
  const { activeDates, today } = props;
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < MIN_INSET_WIDTH;
  const [month, setMonth] = useState(getMonth(today));
  const hasEarlierDates = [...activeDates].some((date) => date < month);

  return (
    <Card style={[styles.card, isNarrow && styles.wideCard]}>
      <View style={layout.tightRow}>
        <IconButton
          icon="chevron-back"
          variant="plain"
          label={t('medals.history.previousMonth')}
          isDisabled={!hasEarlierDates}
          onPress={() => setMonth(getPreviousMonth(month))}
        />
        <AppText aria-live="polite" variant="bodyStrong" align="center" style={layout.fill}>
          {formatLocalDate(`${month}-01`, 'MMMM yyyy')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          variant="plain"
          label={t('medals.history.nextMonth')}
          isDisabled={month >= getMonth(today)}
          onPress={() => setMonth(getNextMonth(month))}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {getWeekDates(today).map((date) => (
          <AppText
            key={date}
            variant="label"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={layout.fill}
          >
            {formatLocalDate(date, 'EEEEE')}
          </AppText>
        ))}
      </View>
      {getMonthWeeks(month).map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date) =>
            getMonth(date) === month ? (
              <CalendarDay key={date} date={date} {...props} />
            ) : (
              <View key={date} style={styles.day} />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}
