import { View } from 'react-native';

import { TONES } from '../config/theme';
import { createStyles, useTheme } from '../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';

/** @param {{label: string, tone?: keyof typeof TONES, icon?: string, style?: object}} props */
export default function Pill({ label, tone = 'neutral', icon, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const isOutline = tone === 'outline';
  return (
    <View style={[styles.pill, { backgroundColor: colors[background] }, isOutline && styles.outline, style]}>
      {icon ? <Icon name={icon} size={13} color={foreground} /> : null}
      <Text
        variant="caption"
        weight={isOutline ? 'medium' : 'semibold'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  pill: {
    maxWidth: '100%',
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    borderRadius: radii.round,
  },
  outline: { borderWidth: 1, borderColor: colors.border },
  label: { flexShrink: 1 },
}));
