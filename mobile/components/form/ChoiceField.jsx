import { useController } from 'react-hook-form';

import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Field from './Field';
import { toggleValue } from './selection';

/**
 * A few options as chips.
 *
 * @param {import('./Field').FieldProps} props
 * @param {{value: *, label: string, icon?: string}[]} props.options
 * @param {boolean} [props.multiple] The value is then an array.
 * @param {boolean} [props.scroll] Keeps the chips on one scrolling line.
 * @param {(value: *) => void} [props.onChange] Called after the form has the new value.
 * @param {React.ReactNode} [props.children] Further chips after the options.
 */
export default function ChoiceField({
  control,
  name,
  options,
  multiple = false,
  scroll,
  onChange,
  children,
  ...fieldProps
}) {
  const { field, fieldState } = useController({ control, name });

  function handleSelect(option) {
    const value = multiple ? toggleValue(field.value, option.value) : option.value;
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      <ChipRow scroll={scroll} role={multiple ? 'group' : 'radiogroup'} aria-label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            checkMark
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            icon={option.icon}
            selected={multiple ? field.value.includes(option.value) : field.value === option.value}
            onPress={() => handleSelect(option)}
          />
        ))}
        {children}
      </ChipRow>
    </Field>
  );
}
