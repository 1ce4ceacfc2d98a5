import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createStyles } from '../../context/ThemeContext';
import IconButton from '../IconButton';
import TextInput from '../TextInput';
import Field from './Field';
import InputFrame from './InputFrame';

/**
 * An integer that is stepped or typed. The value is null while the input is empty. Text that is not an
 * integer stays text, so that validation rejects `1,5` instead of reading it as 15.
 *
 * @param {import('./Field').FieldProps} props
 * @param {number} [props.min]
 * @param {number} [props.max]
 * @param {(value: number | null) => void} [props.onChange] Called after the form has the new value.
 */
export default function StepperField({ control, name, min = 0, max = 9999, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const { ref: inputRef, value, onChange: setValue } = field;
  const [isFocused, setIsFocused] = useState(false);
  const { label } = fieldProps;
  const isEmpty = typeof value !== 'number';

  function handleChange(newValue) {
    setValue(newValue);
    onChange?.(newValue);
  }

  function handleChangeText(text) {
    const trimmedText = text.trim();
    handleChange(/^\d+$/.test(trimmedText) ? Number(trimmedText) : trimmedText || null);
  }

  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      <InputFrame focused={isFocused} invalid={fieldState.invalid} style={styles.frame}>
        <IconButton
          icon="remove"
          color="primaryText"
          label={t('form.decrease', { label })}
          disabled={isEmpty || value <= min}
          onPress={() => handleChange(Math.min(value - 1, max))}
        />
        <TextInput
          ref={inputRef}
          selectTextOnFocus
          aria-label={label}
          inputMode="numeric"
          maxLength={String(max).length}
          value={String(value ?? '')}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
        <IconButton
          icon="add"
          color="primaryText"
          label={t('form.increase', { label })}
          disabled={value >= max}
          onPress={() => handleChange(Math.max(isEmpty ? 1 : value + 1, min))}
        />
      </InputFrame>
    </Field>
  );
}

const useStyles = createStyles(({ fonts }) => ({
  frame: { gap: 0, paddingHorizontal: 0 },
  input: { flex: 1, minHeight: 48, fontFamily: fonts.semibold, textAlign: 'center' },
}));
