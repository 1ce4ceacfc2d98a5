import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Divider from '../../components/Divider';
import Text from '../../components/Text';
import { formatMoney } from '../../utils/money';
import { formatPayCalculation } from './terms';
import ValueRow from './ValueRow';

/**
 * The amount, the platform fee and the payout, all as the server calculated them.
 *
 * @param {object} props
 * @param {import('../../services/api/schema').Quote} props.terms A quote or an offer.
 * @param {'employer'|'crew'} props.viewerRole
 * @param {string} props.name The other party's first name.
 */
export default function PriceBreakdown({ terms, viewerRole, name }) {
  const { t } = useTranslation();
  const formatAmount = (amountMinor) => formatMoney(amountMinor, terms.currency, { exact: true });
  const calculation = formatPayCalculation(terms);

  return (
    <View style={styles.rows}>
      {terms.employerCoversFee ? (
        <>
          <ValueRow
            label={t('contracts.price.pay', { calculation })}
            value={formatAmount(terms.payoutMinor)}
          />
          <ValueRow label={t('contracts.price.coveredFee')} value={`+${formatAmount(terms.feeMinor)}`} />
          <ValueRow
            label={t(`contracts.price.total.${viewerRole}`, { name })}
            value={formatAmount(terms.amountMinor)}
          />
        </>
      ) : (
        <>
          <ValueRow
            label={t('contracts.price.amount', { calculation })}
            value={formatAmount(terms.amountMinor)}
          />
          <ValueRow label={t('contracts.price.fee')} value={`−${formatAmount(terms.feeMinor)}`} />
        </>
      )}
      <Divider style={styles.divider} />
      <ValueRow
        label={<Text variant="label">{t(`contracts.price.payout.${viewerRole}`, { name })}</Text>}
        value={<Text variant="title">{formatAmount(terms.payoutMinor)}</Text>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
  divider: { marginVertical: 4 },
});
