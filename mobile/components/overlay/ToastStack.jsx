import { View } from 'react-native';
import { withTiming } from 'react-native-reanimated';

import { createStyles } from '../../context/ThemeContext';

const BOTTOM_MARGIN = 12;

/**
 * Stacks `children` above the screen's bottom bar. They take no touches.
 *
 * @param {object} props
 * @param {number|null} props.anchorY The window coordinate of the top of the bottom bar.
 * @param {import('react-native-reanimated').SharedValue<number>} props.coveredHeight Receives the height
 *   that the stack covers above the bottom bar.
 * @param {React.ReactNode} props.children
 */
export default function ToastStack({ anchorY, coveredHeight, children }) {
  const styles = useStyles();

  function handleLayout({ nativeEvent: { layout } }) {
    coveredHeight.set(withTiming(layout.height > 0 ? layout.height + BOTTOM_MARGIN : 0, { duration: 180 }));
  }

  return (
    <View style={[styles.container, { height: anchorY ?? '90%' }]}>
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
