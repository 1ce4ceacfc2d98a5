import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { useTheme } from '../context/ThemeContext';

/**
 * @param {object} props
 * @param {number} props.progress From 0 to 1.
 * @param {string} props.label The accessibility label.
 * @param {number} [props.height]
 * @param {string} [props.color] A key of `theme.colors`.
 */
export default function ProgressBar({ progress, label, height = 6, color = 'primary', style }) {
  const { colors } = useTheme();
  // The library ends the fill in a straight edge; this disc rounds it.
  const capStyle = {
    left: `${progress * 100}%`,
    width: height,
    marginLeft: -height / 2,
    borderRadius: height / 2,
    backgroundColor: colors[color],
  };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={style}
    >
      <Bar
        animated={false}
        progress={progress}
        width={null}
        height={height}
        borderWidth={0}
        borderRadius={height / 2}
        color={colors[color]}
        unfilledColor={colors.border}
      >
        {progress > 0 ? <View style={[styles.cap, capStyle]} /> : null}
      </Bar>
    </View>
  );
}

const styles = StyleSheet.create({
  cap: { position: 'absolute', top: 0, bottom: 0 },
});
