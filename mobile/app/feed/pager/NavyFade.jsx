import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';

/** The opacity behind text. Over a white photo, secondary text then has a contrast of 5.17. */
export const SCRIM_OPACITY = 0.8;

// Hex alpha values at equal distances. They ease out, because a linear fade shows its edges.
const FADE_ALPHAS = ['FF', 'F5', 'E0', 'C4', 'A3', '82', '61', '45', '2E', '1B', '0D', '04', '00'];

/**
 * A navy gradient along one edge of its parent.
 *
 * @param {object} props
 * @param {'top' | 'bottom'} props.edge The opaque edge.
 * @param {number} props.fadeHeight
 * @param {number} [props.solidHeight]
 * @param {number} [props.opacity]
 */
export default function NavyFade({ edge, fadeHeight, solidHeight = 0, opacity = 1 }) {
  const { colors } = useTheme();
  const height = solidHeight + fadeHeight;
  const stepHeight = fadeHeight / (FADE_ALPHAS.length - 1);
  const startY = edge === 'top' ? 0 : 1;
  return (
    <LinearGradient
      colors={FADE_ALPHAS.map((alpha) => `${colors.navy}${alpha}`)}
      locations={FADE_ALPHAS.map((_alpha, index) => (solidHeight + index * stepHeight) / height)}
      start={{ x: 0, y: startY }}
      end={{ x: 0, y: 1 - startY }}
      style={[styles.fade, { [edge]: 0, height, opacity }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', right: 0, left: 0, pointerEvents: 'none' },
});
