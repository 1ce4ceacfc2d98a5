import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_LONG_TEXT_LENGTH } from '../config/limits';
import { createStyles } from '../context/ThemeContext';
import { countCodePoints } from '../utils/countCodePoints';
import IconButton from './IconButton';
import Note from './Note';
import TextInput from './TextInput';

/**
 * A growing input with a send button, for the footer of a `Screen`. Blank or overlong text cannot be sent.
 *
 * @param {object} props Other props, such as `onChangeText` and `ref`, go to `TextInput`.
 * @param {string} props.label Also the placeholder.
 * @param {string} props.sendLabel
 * @param {string} props.value
 * @param {(text: string) => void} props.onSend Receives the trimmed `value`.
 * @param {boolean} [props.isSending] Disables the input and the button.
 * @param {React.ReactNode} [props.leading] A control before the input.
 */
export default function MessageComposer({
  label,
  sendLabel,
  value,
  onSend,
  isSending = false,
  leading,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const text = value.trim();
  const excessLength = countCodePoints(text) - MAX_LONG_TEXT_LENGTH;

  return (
    <>
      {excessLength > 0 ? (
        <Note role="alert" tone="danger" icon="alert-circle">
          {t('form.excessLength', { count: excessLength })}
        </Note>
      ) : null}
      <View style={styles.row}>
        {leading}
        <TextInput
          multiline
          aria-label={label}
          placeholder={label}
          value={value}
          readOnly={isSending}
          style={styles.input}
          {...inputProps}
        />
        <IconButton
          icon="arrow-up"
          variant="primary"
          label={sendLabel}
          disabled={text === '' || excessLength > 0 || isSending}
          onPress={() => onSend(text)}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  input: {
    flex: 1,
    minHeight: spacing.touchTarget,
    maxHeight: 124,
    paddingHorizontal: 16,
    paddingTop: 12,
    paddingBottom: 12,
    borderRadius: spacing.touchTarget / 2,
    backgroundColor: colors.surfaceMuted,
  },
}));
