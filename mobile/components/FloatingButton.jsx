import { createStyles } from '../context/ThemeContext';
import Icon from './Icon';
import Touchable from './Touchable';

export const FLOATING_BUTTON_SIZE = 56;

/**
 * A round button for the `floatingButtons` of a `Screen`.
 *
 * @param {{icon: string, label: string, onPress: () => void}} props
 */
export default function FloatingButton({ icon, label, onPress }) {
  const styles = useStyles();
  return (
    <Touchable feedback="scale" aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  button: {
    width: FLOATING_BUTTON_SIZE,
    height: FLOATING_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
}));
