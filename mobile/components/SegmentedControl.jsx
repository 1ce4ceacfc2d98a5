import { View } from 'react-native';

import { createStyles, useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A radio group drawn as segments.
 *
 * @param {object} props
 * @param {{value: *, label: string, icon?: string}[]} props.options
 * @param {*} props.value
 * @param {(value: *) => void} props.onChange
 * @param {string} [props.label] The accessibility label of the group.
 */
export default function SegmentedControl({ options, value, onChange, label, style }) {
  const styles = useStyles();
  const selectedColor = useTheme().isOnNavy ? 'navy' : 'textPrimary';

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {option.icon ? <Icon name={option.icon} size={18} color={color} /> : null}
              <Text variant="label" color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, isOnNavy, radii, shadows }) => ({
  track: { flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  target: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.control - 3,
  },
  selected: { backgroundColor: isOnNavy ? colors.accent : colors.surface, ...shadows.card },
  label: { flexShrink: 1, textAlign: 'center' },
}));
