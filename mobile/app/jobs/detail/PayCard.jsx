import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Text from '../../../components/Text';
import { formatMoney } from '../../../utils/money';
import { useIsLargeText } from '../../../utils/useIsLargeText';

/** @param {{job: import('../../../services/api/schema').JobDetail, isOwn: boolean}} props */
export default function PayCard({ job, isOwn }) {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const { currency, rateQuote, totalQuote, dayCount, employerCoversFee } = job;
  const context = isOwn ? 'own' : undefined;

  function renderColumn(label, quoteField, color) {
    return (
      <View accessible style={isStacked ? null : styles.column}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="titleLarge" color={color} maxFontSizeMultiplier={1.3}>
          {formatMoney(rateQuote[quoteField], currency)}
        </Text>
        {totalQuote ? (
          <Text variant="meta" color="textSecondary">
            {t('jobs.pay.total', { amount: formatMoney(totalQuote[quoteField], currency), dayCount })}
          </Text>
        ) : null}
      </View>
    );
  }

  return (
    <Card style={[styles.card, !isStacked && styles.row]}>
      {renderColumn(t(`jobs.pay.rate.${job.rateUnit}`), 'payMinor')}
      <Divider vertical={!isStacked} />
      {renderColumn(
        t(employerCoversFee ? 'jobs.pay.payoutFeeCovered' : 'jobs.pay.payoutAfterFee', { context }),
        'payoutMinor',
        'success',
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, paddingVertical: 14 },
  row: { flexDirection: 'row' },
  column: { flex: 1, justifyContent: 'flex-end' },
});
