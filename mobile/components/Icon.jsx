import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../context/ThemeContext';

/**
 * A decorative Ionicon, hidden from screen readers.
 *
 * @param {{name: string, size?: number, color?: string, style?: object}} props `color` is a key of `theme.colors`.
 */
export default function Icon({ name, size = 20, color = 'textSecondary', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
