import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';

/**
 * Stacks `children` above the screen's bottom bar. They take no touches.
 *
 * @param {object} props
 * @param {number|null} props.anchorY The window coordinate of the top of the bottom bar.
 * @param {React.ReactNode} props.children
 */
export default function ToastStack({ anchorY, children }) {
  const styles = useStyles();
  return <View style={[styles.stack, { height: anchorY ?? '90%' }]}>{children}</View>;
}

const useStyles = createStyles(({ spacing }) => ({
  stack: {
    position: 'absolute',
    top: 0,
    right: spacing.gutter,
    left: spacing.gutter,
    justifyContent: 'flex-end',
    gap: 8,
    paddingBottom: 12,
    pointerEvents: 'none',
  },
}));
