import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Lays buttons side by side and wraps them under large text. A primary button takes the spare width;
 * without one, the buttons share it.
 *
 * @param {{children: React.ReactNode, style?: object}} props
 */
export default function ButtonRow({ children, style }) {
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map((button) => {
        const { variant = 'primary' } = button.props;
        return (
          <View key={button.key} style={[styles.cell, variant === 'primary' && styles.primaryCell]}>
            {button}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, maxWidth: '100%' },
  primaryCell: { flexGrow: 100 },
});
