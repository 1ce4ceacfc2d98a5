import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../utils/dates';
import DateSheet from './DateSheet';
import Field from './Field';
import PickerButton from './PickerButton';

/**
 * The value is a `YYYY-MM-DD` string or null. An `optional` date can be cleared.
 *
 * @param {import('./Field').FieldProps} props
 * @param {string} [props.placeholder]
 * @param {string} [props.initialDate] The month to open at when there is no value.
 * @param {string} [props.minDate]
 * @param {string} [props.maxDate]
 * @param {string} [props.dependentName] A field to validate again when this one changes.
 * @param {(date: string | null) => void} [props.onChange] Called after the form has the new value.
 */
export default function DateField({
  control,
  name,
  placeholder,
  initialDate,
  minDate,
  maxDate,
  dependentName,
  onChange,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(date) {
    field.onChange(date);
    onChange?.(date);
  }

  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      <PickerButton
        icon="calendar-clear-outline"
        chevron={false}
        label={fieldProps.label}
        value={field.value ? formatDate(field.value, { year: true }) : null}
        placeholder={placeholder ?? t('form.date.placeholder')}
        invalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <DateSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        value={field.value}
        onChange={handleChange}
        initialDate={initialDate}
        minDate={minDate}
        maxDate={maxDate}
        clearable={fieldProps.optional}
      />
    </Field>
  );
}
