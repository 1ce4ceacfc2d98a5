import { useBottomInset } from '../context/BottomInsetContext';
import { createStyles } from '../context/ThemeContext';
import Icon from './Icon';
import Touchable from './Touchable';

export const FLOATING_BUTTON_SIZE = 56;

/**
 * Floats over the bottom right corner of a fixed `Screen` body.
 *
 * @param {{icon: string, label: string, onPress: () => void}} props
 */
export default function FloatingButton({ icon, label, onPress }) {
  const styles = useStyles();
  const marginBottom = useBottomInset();
  return (
    <Touchable
      feedback="scale"
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { marginBottom }]}
    >
      <Icon name={icon} size={24} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
}));
