import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';

// Hex alpha values at equal distances. They ease out, because a linear fade shows its edges.
const FADE_ALPHAS = ['FF', 'EB', 'B8', '73', '38', '0F', '00'];

/**
 * Navy that fades into a picture.
 *
 * @param {object} props
 * @param {'top' | 'bottom'} props.edge The opaque edge.
 * @param {number} props.fadeHeight
 * @param {number} [props.solidHeight]
 */
export default function NavyFade({ edge, fadeHeight, solidHeight = 0, style }) {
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
      style={[styles.fade, { height }, style]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { pointerEvents: 'none' },
});
