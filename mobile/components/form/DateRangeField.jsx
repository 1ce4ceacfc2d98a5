import { get, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DateField from './DateField';
import FieldMessage from './FieldMessage';
import FieldRow from './FieldRow';

/**
 * A start date and an end date side by side, bound to two form fields. The error of an end before the
 * start concerns both, so it spans the row.
 *
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {string} [props.startName]
 * @param {string} [props.endName]
 * @param {string} [props.startLabel]
 * @param {string} [props.endLabel]
 * @param {boolean} [props.optionalEnd]
 * @param {string} [props.minDate]
 * @param {string} [props.maxDate]
 * @param {() => void} [props.onChange] Called after either date changes.
 */
export default function DateRangeField({
  control,
  startName = 'start',
  endName = 'end',
  startLabel,
  endLabel,
  optionalEnd,
  minDate,
  ...dateFieldProps
}) {
  const { t } = useTranslation();
  const [start, end] = useWatch({ control, name: [startName, endName] });
  const { errors } = useFormState({ control, name: endName });
  const endError = get(errors, endName)?.message;
  const isReversed = Boolean(start && end) && end < start;
  return (
    <View style={styles.range}>
      <FieldRow>
        <DateField
          control={control}
          name={startName}
          dependentName={endName}
          label={startLabel ?? t('form.date.start')}
          minDate={minDate}
          {...dateFieldProps}
        />
        <DateField
          control={control}
          name={endName}
          label={endLabel ?? t('form.date.end')}
          optional={optionalEnd}
          error={isReversed ? null : endError}
          minDate={start || minDate}
          {...dateFieldProps}
        />
      </FieldRow>
      <FieldMessage error={isReversed ? endError : null} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  range: { gap: 6 },
  error: { justifyContent: 'flex-end' },
});
