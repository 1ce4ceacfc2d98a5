import { View } from 'react-native';

import { TONES } from '../config/theme';
import { createStyles, useTheme } from '../context/ThemeContext';
import { useIsLargeText } from '../utils/useIsLargeText';
import Icon from './Icon';
import Text from './Text';
import TextButton from './TextButton';

/**
 * A tinted inline notice.
 *
 * @param {object} props Other props, such as `role="alert"`, go to the container.
 * @param {keyof typeof TONES} [props.tone]
 * @param {string} [props.icon]
 * @param {string} [props.title] A bold lead-in on the same line.
 * @param {{label: string, onPress: () => void}} [props.action]
 * @param {React.ReactNode} [props.children] The text.
 */
export default function Note({ tone = 'primary', icon, title, action, style, children, ...containerProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const isStacked = useIsLargeText();
  return (
    <View
      style={[styles.note, isStacked && styles.stacked, { backgroundColor: colors[background] }, style]}
      {...containerProps}
    >
      {icon && !isStacked ? <Icon name={icon} size={16} color={foreground} /> : null}
      <Text variant="meta" color={foreground} style={isStacked ? null : styles.text}>
        {title ? (
          <Text variant="meta" weight="semibold" color={foreground}>
            {`${title} `}
          </Text>
        ) : null}
        {children}
      </Text>
      {action ? <TextButton inline color={foreground} {...action} /> : null}
    </View>
  );
}

const useStyles = createStyles(({ radii }) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.note,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  text: { flex: 1 },
}));
