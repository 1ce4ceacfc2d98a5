import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import { getAmountText } from '../../../components/form';
import IconButton from '../../../components/IconButton';
import Note from '../../../components/Note';
import SectionHeader from '../../../components/SectionHeader';
import Text from '../../../components/Text';
import { useAdapters } from '../../../context/AdaptersContext';
import { useToast } from '../../../context/OverlayContext';
import { formatMoney } from '../../../utils/money';

/** @param {{hold: import('../../../services/api/schema').TransactionSummary}} props */
export default function TransferInstructionsCard({ hold }) {
  const { t } = useTranslation();
  const { clipboard } = useAdapters();
  const showToast = useToast();
  const { amountMinor, currency, instructions } = hold;

  function renderRow(field, value, copiedText = value) {
    const label = t(`contracts.transfer.${field}`);

    async function handleCopy() {
      await clipboard.copyText(copiedText);
      showToast(t('contracts.transfer.copied', { label }), { tone: 'success' });
    }

    return (
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text selectable weight="semibold">
            {value}
          </Text>
        </View>
        <IconButton
          variant="secondary"
          icon="copy-outline"
          label={t('contracts.transfer.copy', { label })}
          onPress={handleCopy}
        />
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <SectionHeader title={t('contracts.transfer.title')} detail={instructions.bankName} />
      {renderRow('accountName', instructions.accountName)}
      {renderRow('iban', instructions.iban, instructions.iban.replaceAll(' ', ''))}
      {renderRow('bic', instructions.bic)}
      {renderRow(
        'amount',
        formatMoney(amountMinor, currency, { exact: true }),
        getAmountText(amountMinor, currency),
      )}
      {renderRow('reference', instructions.reference)}
      <Note tone="warning" icon="alert-circle">
        {t('contracts.transfer.hint', { currency })}
      </Note>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
