import { View } from 'react-native';
import { withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../context/ThemeContext';

const BOTTOM_MARGIN = 12;

/**
 * Stacks `children` above the screen's bottom bar. They take no touches.
 *
 * @param {object} props
 * @param {number|null} props.anchorY The window coordinate of the top of the bottom bar.
 * @param {import('react-native-reanimated').SharedValue<number>} props.coveredHeight Receives the height
 *   that the stack covers above the bottom bar.
 * @param {boolean} props.isAtTop Moves the stack under the status bar, clear of a sheet's buttons.
 * @param {React.ReactNode} props.children
 */
export default function ToastStack({ anchorY, coveredHeight, isAtTop, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const positionStyle = isAtTop ? { paddingTop: insets.top } : { height: anchorY ?? '90%' };

  function handleLayout({ nativeEvent: { layout } }) {
    coveredHeight.set(withTiming(layout.height > 0 ? layout.height + BOTTOM_MARGIN : 0, { duration: 180 }));
  }

  return (
    <View testID="toast-stack" style={[styles.container, positionStyle]}>
      <View onLayout={handleLayout} style={styles.stack}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    position: 'absolute',
    top: 0,
    right: spacing.gutter,
    left: spacing.gutter,
    justifyContent: 'flex-end',
    paddingBottom: BOTTOM_MARGIN,
    pointerEvents: 'none',
  },
  stack: { gap: 8 },
}));
