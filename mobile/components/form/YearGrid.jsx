import { StyleSheet, View } from 'react-native';

import { getToday } from '../../utils/dates';
import Chip from '../Chip';

const PAST_YEAR_COUNT = 4;
const YEAR_COUNT = 20;

function getYear(date) {
  return Number(date.slice(0, 4));
}

/** @param {{value: number, minDate?: string, maxDate?: string, onChange: (year: number) => void}} props */
export default function YearGrid({ value, minDate, maxDate, onChange }) {
  const firstYear = minDate ? getYear(minDate) : getYear(getToday()) - PAST_YEAR_COUNT;
  const years = Array.from({ length: YEAR_COUNT }, (_, index) => firstYear + index).filter(
    (year) => !maxDate || year <= getYear(maxDate),
  );

  return (
    <View role="radiogroup" style={styles.grid}>
      {years.map((year) => (
        <View key={year} style={styles.cell}>
          <Chip role="radio" label={String(year)} selected={year === value} onPress={() => onChange(year)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '25%', paddingHorizontal: 4, paddingVertical: 10 },
});
