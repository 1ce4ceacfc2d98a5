import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { DateRangeSheet } from '../../components/form';
import { getRecentRange, isSameRange } from './logRanges';

const PRESET_DAY_COUNTS = [1, 7, 30];

/** @param {{today: string, range: {start: string, end: string}, onChange: (range: object) => void}} props */
export default function LogRangeChips({ today, range, onChange }) {
  const { t } = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const selectedDayCount = PRESET_DAY_COUNTS.find((count) =>
    isSameRange(range, getRecentRange(today, count)),
  );

  return (
    <ChipRow scroll>
      {PRESET_DAY_COUNTS.map((count) => (
        <Chip
          key={count}
          label={t('sites.log.recentDays', { count })}
          selected={count === selectedDayCount}
          onPress={() => onChange(getRecentRange(today, count))}
        />
      ))}
      <Chip
        icon="calendar-clear-outline"
        label={t('sites.log.dates')}
        selected={!selectedDayCount}
        onPress={() => setIsCalendarOpen(true)}
      />
      <DateRangeSheet
        visible={isCalendarOpen}
        onClose={() => setIsCalendarOpen(false)}
        title={t('sites.log.dates')}
        value={range}
        maxDate={today}
        onChange={onChange}
      />
    </ChipRow>
  );
}
