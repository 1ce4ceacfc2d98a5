import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field, TimeField } from '../../components/form';
import SegmentedControl from '../../components/SegmentedControl';
import { useIsLargeText } from '../../utils/useIsLargeText';
import { trimSeconds } from '../jobs/jobRules';

const DAYS = ['today', 'tomorrow'];

/**
 * The day and the start time. Until the user edits the time, it follows the day's suggestion.
 *
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {import('../../services/api/schema').StartTimes} props.startTimes
 */
export default function StartFields({ form: { control, getValues, setValue }, startTimes }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { field: dayField } = useController({ control, name: 'day' });
  const label = t('daywork.form.day');

  function handleDayChange(day) {
    const isSuggested = getValues('startTime') === trimSeconds(startTimes[dayField.value]);
    if (isSuggested) setValue('startTime', trimSeconds(startTimes[day]));
    dayField.onChange(day);
  }

  return (
    <View style={styles.row}>
      <Field label={label} style={isLargeText ? styles.fullWidth : styles.day}>
        <SegmentedControl
          label={label}
          options={DAYS.map((value) => ({ value, label: t(`daywork.form.days.${value}`) }))}
          value={dayField.value}
          onChange={handleDayChange}
          style={styles.segments}
        />
      </Field>
      <TimeField control={control} name="startTime" label={t('jobs.form.startTime')} style={styles.time} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  fullWidth: { width: '100%' },
  day: { flexGrow: 3, flexBasis: 190 },
  segments: { minHeight: 48 },
  time: { flexGrow: 1, flexBasis: 126 },
});
