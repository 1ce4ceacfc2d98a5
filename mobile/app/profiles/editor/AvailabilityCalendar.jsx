import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import MonthCalendar from '../../../components/form/MonthCalendar';
import { useCalendarMargin } from '../../../components/form/useCalendarMargin';
import Note from '../../../components/Note';
import { getToday } from '../../../utils/dates';

// The screen's gutter, and the card's border and padding.
const CALENDAR_INSET = 25;

/**
 * Shows free and booked dates. Two taps, in either order, add a range.
 *
 * @param {object} props
 * @param {import('../../../services/api/schema').DateRange[]} props.ranges
 * @param {import('../../../services/api/schema').BookedRange[]} props.bookings
 * @param {(range: import('../../../services/api/schema').DateRange) => void} props.onAddRange
 */
export default function AvailabilityCalendar({ ranges, bookings, onAddRange }) {
  const { t } = useTranslation();
  const marginHorizontal = useCalendarMargin(CALENDAR_INSET);
  const [firstDate, setFirstDate] = useState(null);
  const periods = [
    ...(firstDate ? [{ start: firstDate, end: firstDate, label: t('form.date.selected') }] : []),
    ...bookings.map((booking) => ({ ...booking, tone: 'warning', label: t('profiles.availability.booked') })),
    ...ranges.map((range) => ({ ...range, label: t('profiles.availability.free') })),
  ];

  function handleDayPress(date) {
    if (firstDate) {
      const [start, end] = [firstDate, date].sort();
      onAddRange({ start, end });
    }
    setFirstDate(firstDate ? null : date);
  }

  return (
    <Card style={[styles.card, { marginHorizontal }]}>
      <MonthCalendar periods={periods} minDate={getToday()} onDayPress={handleDayPress} />
      <Note
        aria-live="polite"
        tone={firstDate ? 'primary' : 'neutral'}
        action={firstDate ? { label: t('common.cancel'), onPress: () => setFirstDate(null) } : undefined}
        style={styles.hint}
      >
        {t(firstDate ? 'profiles.availability.chooseLastDay' : 'profiles.availability.chooseFirstDay')}
      </Note>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 8 },
  hint: { margin: 8 },
});
