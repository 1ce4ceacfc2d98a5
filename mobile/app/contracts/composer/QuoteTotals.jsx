import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Note from '../../../components/Note';
import Text from '../../../components/Text';
import { getErrorMessage } from '../../../services/errors';
import { formatMoney } from '../../../utils/money';
import { formatOverlap } from '../terms';

/**
 * The total and the payout, kept in view above the send button.
 *
 * @param {object} props
 * @param {import('../../../services/api/schema').Quote} [props.quote]
 * @param {Error|null} props.error
 * @param {boolean} props.isOutdated
 * @param {'employer'|'crew'} props.viewerRole
 * @param {string} props.name The recipient's first name.
 */
export default function QuoteTotals({ quote, error, isOutdated, viewerRole, name }) {
  const { t } = useTranslation();
  const warning = error
    ? getErrorMessage(error)
    : quote?.overlap && formatOverlap(quote.overlap, { viewerRole, name });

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
    <>
      {warning ? (
        <Note tone="warning" icon="alert-circle">
          {warning}
        </Note>
      ) : null}
      {quote ? (
        <View aria-live="polite" aria-busy={isOutdated} style={[styles.row, isOutdated && styles.outdated]}>
          {renderAmount(t(`contracts.price.total.${viewerRole}`, { name }), quote.amountMinor)}
          {renderAmount(t(`contracts.offer.payout.${viewerRole}`, { name }), quote.payoutMinor, {
            align: 'right',
            color: 'success',
          })}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 12 },
  amount: { flexShrink: 1 },
  outdated: { opacity: 0.5 },
});
