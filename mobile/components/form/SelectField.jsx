import { useState } from 'react';
import { useController } from 'react-hook-form';

import Field from './Field';
import OptionSheet from './OptionSheet';
import PickerButton from './PickerButton';

/**
 * One choice from a sheet.
 *
 * @param {import('./Field').FieldProps} props
 * @param {import('./OptionRow').Option[]} props.options
 * @param {string} [props.placeholder]
 * @param {string} [props.searchPlaceholder]
 * @param {string} [props.icon]
 * @param {boolean} [props.disabled]
 * @param {React.ReactNode} [props.sheetFooter]
 * @param {(value: *) => void} [props.onChange] Called after the form has the new value.
 */
export default function SelectField({
  control,
  name,
  options,
  placeholder,
  searchPlaceholder,
  icon,
  disabled,
  sheetFooter,
  onChange,
  ...fieldProps
}) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === field.value);

  function handleChange(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        value={selectedOption?.label}
        description={selectedOption?.description}
        leading={selectedOption?.leading}
        trailing={selectedOption?.trailing}
        placeholder={placeholder}
        icon={selectedOption?.icon ?? icon}
        invalid={fieldState.invalid}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={field.value}
        onChange={handleChange}
        searchPlaceholder={searchPlaceholder}
        footer={sheetFooter}
      />
    </Field>
  );
}
