import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatWithMask } from 'react-native-mask-input';

import { countCodePoints } from '../../utils/countCodePoints';
import Icon from '../Icon';
import Text from '../Text';
import TextInput from '../TextInput';
import Field from './Field';
import InputFrame from './InputFrame';

/**
 * @param {import('./Field').FieldProps} props Other props go to `TextInput`.
 * @param {number} [props.limit] Shows a code point counter. Longer text is kept, and the schema rejects it.
 * @param {import('react-native-mask-input').Mask} [props.mask] The value is the masked text.
 * @param {string} [props.icon]
 * @param {React.ReactNode} [props.leading] Content inside the outline, before the text.
 * @param {React.ReactNode} [props.trailing] Content inside the outline, after the text.
 * @param {object} [props.inputStyle]
 */
export default function TextField({
  control,
  name,
  label,
  hint,
  optional,
  style,
  limit,
  mask,
  icon,
  leading,
  trailing,
  inputStyle,
  ...inputProps
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref: inputRef, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);
  const text = String(value ?? '');
  const length = countCodePoints(text);

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  const counter = limit ? (
    <Text variant="meta" color={length > limit ? 'danger' : 'textTertiary'} tabular>
      {t('form.counter', { length, limit })}
    </Text>
  ) : null;

  return (
    <Field {...{ label, hint, optional, counter, style }} error={fieldState.error?.message}>
      <InputFrame focused={isFocused} invalid={fieldState.invalid} disabled={inputProps.editable === false}>
        {icon ? <Icon name={icon} /> : leading}
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          accessibilityHint={fieldState.error?.message ?? hint}
          value={text}
          onChangeText={(typedText) => onChange(formatWithMask({ text: typedText, mask }).masked)}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, inputStyle]}
          {...inputProps}
        />
        {trailing}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 48 },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingVertical: 12,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
});
