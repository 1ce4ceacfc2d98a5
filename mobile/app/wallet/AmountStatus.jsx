import { StyleSheet } from 'react-native';

import Text from '../../components/Text';

/**
 * The trailing content of a row: a formatted amount above its status.
 *
 * @param {{amount: string, label: string, color: string, isRefunded?: boolean}} props `color` is the label's.
 */
export default function AmountStatus({ amount, label, color, isRefunded = false }) {
  return (
    <>
      <Text
        variant="label"
        color={isRefunded ? 'textTertiary' : 'textPrimary'}
        tabular
        style={isRefunded ? styles.refunded : null}
      >
        {amount}
      </Text>
      <Text variant="caption" color={color} align="right">
        {label}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  refunded: { textDecorationLine: 'line-through' },
});
