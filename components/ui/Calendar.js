import { Calendar as NativeCalendar, LocaleConfig } from 'react-native-calendars';
import { addDays, getWallClock } from '../../domain/time.js';
import { useFormat } from '../../hooks/useFormat';
import { useClockValue } from '../../hooks/useNow';
import { typography } from '../../lib/design/tokens';
import { useColors } from '../../providers/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

const SUNDAY_FIRST_WEEKDAYS = [7, 1, 2, 3, 4, 5, 6];

/** The library reads its day names from a global setting. */
function setCalendarLocale({ language, formatWeekday }) {
  LocaleConfig.locales[language] ??= {
    ...LocaleConfig.locales[''],
    dayNames: SUNDAY_FIRST_WEEKDAYS.map((weekday) => formatWeekday(weekday, 'weekday')),
    dayNamesShort: SUNDAY_FIRST_WEEKDAYS.map((weekday) => formatWeekday(weekday)),
  };
  LocaleConfig.defaultLocale = language;
}

/** The library would highlight the device's date, which may be a day before or after the store's. */
function markToday(markedDates, today) {
  const nearbyDates = [addDays(today, -1), today, addDays(today, 1)];
  const marks = nearbyDates.map((date) => [date, { ...markedDates[date], today: date === today }]);
  return { ...markedDates, ...Object.fromEntries(marks) };
}

/** react-native-calendars in the app's theme and language; it takes that library's props. */
export function Calendar({ markedDates = {}, ...props }) {
  const colors = useColors();
  const format = useFormat();
  const today = useClockValue((now) => getWallClock({ timestampMs: now, timezone: format.timezone }).date);
  setCalendarLocale(format);
  const theme = {
    calendarBackground: colors.surface,
    dayTextColor: colors.text,
    todayTextColor: colors.accent,
    textDisabledColor: colors.border,
    textSectionTitleColor: colors.muted,
    selectedDayBackgroundColor: colors.accent,
    selectedDayTextColor: colors.onAccent,
    dotColor: colors.accent,
    textDayFontFamily: typography.meta.fontFamily,
    textDayHeaderFontFamily: typography.meta.fontFamily,
    textDayFontSize: typography.body.fontSize,
  };
  return (
    // The library computes its styles once, so a change of theme or language needs a new instance.
    <NativeCalendar
      key={`${colors.surface}${format.language}`}
      theme={theme}
      markedDates={markToday(markedDates, today)}
      firstDay={1}
      enableSwipeMonths
      renderArrow={(direction) => <Icon name={`chevron-${direction}`} size="large" />}
      renderHeader={(month) => <Text variant="section">{format.formatMonth(month.toString('yyyy-MM'))}</Text>}
      {...props}
    />
  );
}
