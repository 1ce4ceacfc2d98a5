import { createStyles } from '../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/**
 * @param {object} props Other props go to `Pressable`.
 * @param {string} props.label
 * @param {string} [props.icon]
 * @param {string} [props.color] A key of `theme.colors`.
 * @param {boolean} [props.inline] Occupies one line of text; the touch target overflows it.
 */
export default function TextButton({
  label,
  icon,
  color = 'primaryText',
  inline = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const foreground = disabled ? 'textTertiary' : color;
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, inline && styles.inline, style]}
      {...pressableProps}
    >
      {icon ? <Icon name={icon} size={18} color={foreground} /> : null}
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  button: {
    minWidth: spacing.touchTarget,
    minHeight: spacing.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
  },
  inline: { marginHorizontal: -8, marginVertical: -12 },
  label: { flexShrink: 1 },
}));
