import { Children, Fragment } from 'react';
import { View } from 'react-native';

import { Backdrop, createStyles } from '../context/ThemeContext';
import Divider from './Divider';
import Touchable from './Touchable';

function insertDividers(children) {
  return Children.toArray(children).map((row, index) => (
    <Fragment key={row.key}>
      {index > 0 ? <Divider /> : null}
      {row}
    </Fragment>
  ));
}

/**
 * @param {object} props Other props go to the container.
 * @param {() => void} [props.onPress] Makes the card one button, which must contain no other control.
 * @param {boolean} [props.divided] Treats the children as rows and draws a divider between them.
 */
export default function Card({ onPress, divided = false, style, children, ...containerProps }) {
  const styles = useStyles();
  const cardStyle = [styles.card, divided && styles.divided, style];
  const content = <Backdrop color="surface">{divided ? insertDividers(children) : children}</Backdrop>;

  return onPress ? (
    <Touchable feedback="scale" onPress={onPress} style={cardStyle} {...containerProps}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle} {...containerProps}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ backdrop, colors, isDark, radii, shadows, spacing }) => ({
  card: {
    padding: spacing.gutter,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    ...(isDark || backdrop !== 'background' ? { borderWidth: 1, borderColor: colors.border } : shadows.card),
  },
  divided: { paddingVertical: 2 },
}));
