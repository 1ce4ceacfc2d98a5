import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../../components/Text';
import { formatMoney } from '../../../utils/money';

/**
 * The total and the payout, kept in view above the send button.
 *
 * @param {object} props
 * @param {import('../../../services/api/schema').Quote} [props.quote]
 * @param {boolean} props.isOutdated
 * @param {'employer'|'crew'} props.viewerRole
 * @param {string} props.name The recipient's first name.
 */
export default function QuoteTotals({ quote, isOutdated, viewerRole, name }) {
  const { t } = useTranslation();
  if (!quote) return null;

  function renderAmount(label, amountMinor, textProps) {
    return (
      <View accessible style={styles.amount}>
        <Text variant="caption" color="textSecondary" align={textProps?.align} numberOfLines={1}>
          {label}
        </Text>
        <Text variant="title" {...textProps}>
          {formatMoney(amountMinor, quote.currency)}
        </Text>
      </View>
    );
  }

  return (
    <View aria-live="polite" aria-busy={isOutdated} style={[styles.row, isOutdated && styles.outdated]}>
      {renderAmount(t(`contracts.price.total.${viewerRole}`, { name }), quote.amountMinor)}
      {renderAmount(t(`contracts.offer.payout.${viewerRole}`, { name }), quote.payoutMinor, {
        align: 'right',
        color: 'success',
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  amount: { flexShrink: 1 },
  outdated: { opacity: 0.5 },
});
