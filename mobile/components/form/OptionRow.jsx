import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import SelectionMark from './SelectionMark';

/**
 * @typedef {object} Option
 * @property {*} value
 * @property {string} label The accessible name.
 * @property {string} [detail] Muted text after the label.
 * @property {string} [description] A second line.
 * @property {string} [icon]
 * @property {React.ReactNode} [leading]
 * @property {React.ReactNode} [trailing]
 * @property {string} [group] The heading that a sheet shows above consecutive options.
 * @property {string[]} [synonyms] Further terms that a sheet's search matches.
 */

/** @param {{option: Option, selected: boolean, multiple?: boolean, onPress: () => void, style?: object}} props */
export default function OptionRow({ option, selected, multiple = false, onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable
      role={multiple ? 'checkbox' : 'radio'}
      aria-label={option.label}
      aria-checked={selected}
      accessibilityHint={option.description ?? option.detail}
      onPress={onPress}
      style={[styles.row, selected && styles.selected, style]}
    >
      {option.icon ? (
        <Icon name={option.icon} color={selected ? 'primary' : 'textSecondary'} />
      ) : (
        option.leading
      )}
      <View style={styles.text}>
        <View style={styles.labelRow}>
          <Text weight={selected ? 'semibold' : 'medium'} style={styles.label}>
            {option.label}
          </Text>
          {option.detail ? (
            <Text variant="meta" color="textSecondary">
              {option.detail}
            </Text>
          ) : null}
        </View>
        {option.description ? (
          <Text variant="meta" color="textSecondary">
            {option.description}
          </Text>
        ) : null}
      </View>
      {option.trailing}
      <SelectionMark selected={selected} shape={multiple ? 'square' : 'round'} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 8,
  },
  selected: { backgroundColor: colors.primarySoft },
  text: { flex: 1 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  label: { flexShrink: 1 },
}));
