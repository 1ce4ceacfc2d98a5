import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../utils/useIsLargeText';
import Text from './Text';

/**
 * The first row of a job or contract card. Under large text, the amount moves below the title.
 *
 * @param {object} props
 * @param {React.ReactNode} props.leading A thumbnail or an avatar.
 * @param {string} props.title
 * @param {string} props.subtitle
 * @param {string} props.amount
 * @param {string} props.amountCaption
 */
export default function CardHeadline({ leading, title, subtitle, amount, amountCaption }) {
  const isLargeText = useIsLargeText();
  const amountBlock = (
    <View style={isLargeText ? styles.inlineAmount : styles.amount}>
      <Text variant="title">{amount}</Text>
      <Text variant="caption" color="textSecondary">
        {amountCaption}
      </Text>
    </View>
  );

  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <Text variant="headline" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="meta" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
          {subtitle}
        </Text>
        {isLargeText ? amountBlock : null}
      </View>
      {isLargeText ? null : amountBlock}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  amount: { alignItems: 'flex-end' },
  inlineAmount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
