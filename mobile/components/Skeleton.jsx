import { View } from 'react-native';

import { useTheme } from '../context/ThemeContext';

/**
 * One block of a loading layout. `SkeletonGroup` animates the blocks inside it.
 *
 * @param {{width?: number|string, height?: number, radius?: number, style?: object}} props
 */
export default function Skeleton({ width = '100%', height = 12, radius = 12, style }) {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]} />;
}
