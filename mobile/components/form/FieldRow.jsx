import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_FIELD_WIDTH = 146;

/** Lays fields side by side, and stacks them when large text leaves too little room. */
export default function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => (child ? <View style={cellStyle}>{child}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
});
