import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../utils/useIsLargeText';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import InputFrame from './InputFrame';

/**
 * A button that looks like an input and opens a sheet. Its accessible name is "label: value".
 *
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.value] The text of the current selection.
 * @param {string} [props.description] A second line under `value`.
 * @param {string} [props.placeholder]
 * @param {string} [props.icon]
 * @param {React.ReactNode} [props.leading] Replaces `icon`.
 * @param {React.ReactNode} [props.trailing]
 * @param {boolean} [props.chevron]
 * @param {boolean} [props.invalid]
 * @param {boolean} [props.disabled]
 * @param {() => void} props.onPress
 */
export default function PickerButton({
  label,
  value,
  description,
  placeholder,
  icon,
  leading,
  trailing,
  chevron = true,
  invalid,
  disabled,
  onPress,
}) {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  return (
    <Touchable
      aria-label={value ? t('form.labelWithValue', { label, value }) : label}
      disabled={disabled}
      onPress={onPress}
    >
      <InputFrame invalid={invalid} disabled={disabled}>
        {leading ?? (icon ? <Icon name={icon} /> : null)}
        <View style={styles.text}>
          <Text
            variant={description ? 'headline' : 'bodyLarge'}
            color={value ? 'textPrimary' : 'textTertiary'}
          >
            {value || placeholder || t('form.choose')}
          </Text>
          {description ? (
            <Text variant="meta" color="textSecondary">
              {description}
            </Text>
          ) : null}
          {isStacked && trailing ? <View style={styles.stackedTrailing}>{trailing}</View> : null}
        </View>
        {isStacked ? null : trailing}
        {chevron && !disabled ? <Icon name="chevron-down" size={18} /> : null}
      </InputFrame>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: 10 },
  stackedTrailing: { alignItems: 'flex-start', marginTop: 4 },
});
