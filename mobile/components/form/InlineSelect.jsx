import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import OptionSheet from './OptionSheet';

/**
 * A select for the `trailing` slot of a text field, such as the unit of a rate. `label` is not drawn.
 *
 * @param {import('./Field').FieldProps} props
 * @param {import('./OptionRow').Option[]} props.options
 * @param {(value: *) => void} [props.onChange] Called after the form has the new value.
 */
export default function InlineSelect({ control, name, label, options, onChange }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === field.value)?.label;

  function handleChange(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <>
      <Touchable
        aria-label={t('form.labelWithValue', { label, value: selectedLabel })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text variant="bodySmall" color="textSecondary">
          {selectedLabel}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={field.value}
        onChange={handleChange}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 44,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    marginRight: -4,
  },
});
