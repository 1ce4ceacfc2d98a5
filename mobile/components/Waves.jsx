import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../context/ThemeContext';

/**
 * Two translucent waves along the bottom edge of the parent.
 *
 * @param {{height?: number, fill?: string, opacity?: number}} props `fill` is a color value.
 */
export default function Waves({ height = 64, fill, opacity = 0.14 }) {
  const { colors } = useTheme();
  const pathProps = { fill: fill ?? colors.wave, fillOpacity: opacity };
  return (
    <View aria-hidden style={[styles.waves, { height }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 64" preserveAspectRatio="none">
        <Path d="M0 24C50 6 96 12 150 22S240 14 280 5S340 0 360 6V64H0Z" {...pathProps} />
        <Path d="M0 46C56 28 110 36 168 44S256 36 296 28S346 26 360 30V64H0Z" {...pathProps} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  waves: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
