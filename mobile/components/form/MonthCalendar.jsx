import {
  addMonths,
  eachDayOfInterval,
  endOfISOWeek,
  format,
  parseISO,
  setYear,
  startOfISOWeek,
} from 'date-fns';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { getToday, toCalendarDate } from '../../utils/dates';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Text from '../Text';
import Touchable from '../Touchable';
import CalendarDay from './CalendarDay';
import { useCalendarMargin } from './useCalendarMargin';
import YearGrid from './YearGrid';

/** @typedef {{start: string, end: string, label: string, tone?: 'primary' | 'warning'}} Period */

const MONDAY = 1;
const SHEET_PADDING = 16;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The library memoizes its day cells, so they read the changing props from a context.
const DayContext = createContext(null);

function DayCell({ date: { dateString: date } }) {
  const { periods, minDate, maxDate, onDayPress } = useContext(DayContext);
  return (
    <CalendarDay
      date={date}
      period={periods.find(({ start, end }) => start <= date && date <= end)}
      disabled={date < (minDate ?? date) || date > (maxDate ?? date)}
      onPress={onDayPress}
    />
  );
}

function WeekdayRow() {
  const today = parseISO(getToday());
  return (
    <View aria-hidden style={styles.row}>
      {eachDayOfInterval({ start: startOfISOWeek(today), end: endOfISOWeek(today) }).map((day) => (
        <Text
          key={day.getDay()}
          variant="caption"
          color="textTertiary"
          maxFontSizeMultiplier={1.3}
          style={styles.weekday}
        >
          {format(day, 'EEE')}
        </Text>
      ))}
    </View>
  );
}

/**
 * A themed month of days. Its title opens a grid of years.
 *
 * @param {object} props Dates are `YYYY-MM-DD` strings.
 * @param {Period[]} props.periods Highlighted ranges. Where they overlap, the first one is shown.
 * @param {(date: string) => void} props.onDayPress
 * @param {string} [props.initialDate]
 * @param {string} [props.minDate]
 * @param {string} [props.maxDate]
 * @param {boolean} [props.fixedHeight] For a sheet: reserves six weeks, so that the arrows do not move.
 */
export default function MonthCalendar({ periods, onDayPress, initialDate, minDate, maxDate, fixedHeight }) {
  const { t } = useTranslation();
  const [month, setMonth] = useState(() =>
    parseISO(initialDate ?? (minDate > getToday() ? minDate : getToday())),
  );
  const [isChoosingYear, setIsChoosingYear] = useState(false);
  const marginHorizontal = useCalendarMargin(SHEET_PADDING);
  const title = format(month, 'MMMM yyyy');
  const containsDate = (date) => Boolean(date?.startsWith(format(month, 'yyyy-MM')));

  function handleYearChange(year) {
    setMonth(setYear(month, year));
    setIsChoosingYear(false);
  }

  return (
    <View style={fixedHeight ? [styles.sixWeeks, { marginHorizontal }] : null}>
      <View style={styles.row}>
        <Touchable
          aria-label={t('form.date.chooseYear', { month: title })}
          aria-expanded={isChoosingYear}
          onPress={() => setIsChoosingYear(!isChoosingYear)}
          style={styles.title}
        >
          <Text variant="headline">{title}</Text>
          <Icon name={isChoosingYear ? 'chevron-up' : 'chevron-down'} size={16} color="primaryText" />
        </Touchable>
        <IconButton
          icon="chevron-back"
          label={t('form.date.previousMonth')}
          disabled={containsDate(minDate)}
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('form.date.nextMonth')}
          disabled={containsDate(maxDate)}
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </View>
      {isChoosingYear ? (
        <YearGrid
          value={month.getFullYear()}
          minDate={minDate}
          maxDate={maxDate}
          onChange={handleYearChange}
        />
      ) : (
        <DayContext value={{ periods, minDate, maxDate, onDayPress }}>
          <Calendar
            hideExtraDays
            initialDate={toCalendarDate(month)}
            firstDay={MONDAY}
            customHeader={WeekdayRow}
            dayComponent={DayCell}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
        </DayContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sixWeeks: { minHeight: 336 },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 4, paddingLeft: 8 },
  weekday: { flex: 1, paddingVertical: 6, textAlign: 'center' },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
