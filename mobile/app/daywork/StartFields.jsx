import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Field, FieldRow, TimeField } from '../../components/form';
import SegmentedControl from '../../components/SegmentedControl';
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
  const { field: dayField } = useController({ control, name: 'day' });
  const label = t('daywork.form.day');

  function handleDayChange(day) {
    const isSuggested = getValues('startTime') === trimSeconds(startTimes[dayField.value]);
    if (isSuggested) setValue('startTime', trimSeconds(startTimes[day]));
    dayField.onChange(day);
  }

  return (
    <FieldRow>
      <Field label={label}>
        <SegmentedControl
          label={label}
          options={DAYS.map((value) => ({ value, label: t(`daywork.form.days.${value}`) }))}
          value={dayField.value}
          onChange={handleDayChange}
          style={styles.segments}
        />
      </Field>
      <TimeField control={control} name="startTime" label={t('jobs.form.startTime')} />
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  segments: { minHeight: 48 },
});
