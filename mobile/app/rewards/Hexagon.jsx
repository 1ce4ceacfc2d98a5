import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

/**
 * The decorative shape of badges and levels. `background` and `foreground` are color values.
 *
 * @param {{size: number, background: string, foreground: string, children: React.ReactNode}} props
 */
export default function Hexagon({ size, background, foreground, children }) {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 52 52">
        <Polygon
          points="26,3 46,14.5 46,37.5 26,49 6,37.5 6,14.5"
          fill={background}
          stroke={background}
          strokeWidth={6}
          strokeLinejoin="round"
        />
        <Polygon
          points="26,7 42.5,16.5 42.5,35.5 26,45 9.5,35.5 9.5,16.5"
          fill="none"
          stroke={foreground}
          strokeOpacity={0.4}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
