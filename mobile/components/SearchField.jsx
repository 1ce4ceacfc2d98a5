import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../context/ThemeContext';
import Icon from './Icon';
import TextInput from './TextInput';
import Touchable from './Touchable';

const MAX_QUERY_LENGTH = 120;

/**
 * @param {object} props Other props go to `TextInput`.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 * @param {string} props.placeholder
 * @param {string} [props.label] The accessibility label; defaults to `placeholder`.
 * @param {React.ReactNode} [props.action] A button beside the field.
 */
export default function SearchField({
  value,
  onChangeText,
  placeholder,
  label = placeholder,
  action,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <View style={styles.field}>
        <Icon name="search-outline" />
        <TextInput
          role="searchbox"
          aria-label={label}
          value={value}
          onChangeText={onChangeText}
          placeholder={placeholder}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          style={styles.input}
          {...inputProps}
        />
        {value ? (
          <Touchable
            aria-label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
            style={styles.clear}
          >
            <Icon name="close-circle" size={18} color="textTertiary" />
          </Touchable>
        ) : null}
      </View>
      {action}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  input: { flex: 1, minHeight: spacing.touchTarget, fontSize: 15 },
  clear: {
    width: spacing.touchTarget,
    height: spacing.touchTarget,
    marginRight: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
