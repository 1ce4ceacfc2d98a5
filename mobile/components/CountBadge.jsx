import { View } from 'react-native';

import { createStyles } from '../context/ThemeContext';
import Text from './Text';

const MAX_COUNT = 99;

/**
 * Renders nothing when `count` is 0.
 *
 * @param {object} props
 * @param {number} props.count
 * @param {'danger'|'primary'} [props.tone] Both are aqua on navy.
 * @param {boolean} [props.ringed] Adds a ring of the backdrop color, for use over an icon.
 */
export default function CountBadge({ count, tone = 'danger', ringed = false, style }) {
  const styles = useStyles();
  if (!count) return null;

  return (
    <View style={[styles.badge, styles[tone], ringed && styles.ringed, style]}>
      <Text variant="micro" weight="bold" color="onPrimary" maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, isOnNavy, radii }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.round,
  },
  danger: { backgroundColor: isOnNavy ? colors.accent : colors.danger },
  primary: { backgroundColor: colors.primary },
  ringed: { paddingHorizontal: 3, borderWidth: 2, borderColor: colors.backdrop },
}));
