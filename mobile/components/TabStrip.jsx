import { View } from 'react-native';

import { createStyles } from '../context/ThemeContext';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * Underlined tabs of equal width.
 *
 * @param {object} props
 * @param {{value: string, label: string, icon?: string, count?: number}[]} props.options `icon` is the filled name.
 * @param {string} props.value
 * @param {(value: string) => void} props.onChange
 */
export default function TabStrip({ options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.strip, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primaryText' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            {option.icon ? (
              <Icon name={isSelected ? option.icon : `${option.icon}-outline`} size={16} color={color} />
            ) : null}
            <Text
              variant="label"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={1.25}
              style={styles.label}
            >
              {option.label}
            </Text>
            <CountBadge count={option.count} tone="primary" />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  strip: { flexDirection: 'row', paddingHorizontal: spacing.gutter },
  tab: {
    flex: 1,
    minHeight: spacing.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.primary },
  label: { flexShrink: 1, textAlign: 'center' },
}));
