import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';
import Text from '../Text';
import Touchable from '../Touchable';
import FieldMessage from './FieldMessage';
import InputFrame from './InputFrame';
import SelectionMark from './SelectionMark';

/**
 * An outlined checkbox for an acknowledgement.
 *
 * @param {import('./Field').FieldProps} props
 */
export default function CheckboxField({ control, name, label, hint, style }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const isChecked = Boolean(field.value);

  return (
    <View style={[styles.field, style]}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        accessibilityHint={hint}
        onPress={() => field.onChange(!isChecked)}
      >
        <InputFrame
          focused={isChecked}
          invalid={fieldState.invalid}
          style={isChecked ? styles.checked : null}
        >
          <SelectionMark shape="square" selected={isChecked} />
          <View style={styles.text}>
            <Text variant="label">{label}</Text>
            <FieldMessage hint={hint} />
          </View>
        </InputFrame>
      </Touchable>
      <FieldMessage error={fieldState.error?.message} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  field: { gap: spacing.labelGap },
  checked: { backgroundColor: colors.primarySoft },
  text: { flex: 1, paddingVertical: 13, paddingLeft: 2 },
}));
