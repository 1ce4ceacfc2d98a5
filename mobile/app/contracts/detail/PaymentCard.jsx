import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import Pill from '../../../components/Pill';
import SectionHeader from '../../../components/SectionHeader';
import { formatMoney } from '../../../utils/money';
import { getFirstName } from '../../../utils/names';
import TransactionList from '../../wallet/TransactionList';
import PriceBreakdown from '../PriceBreakdown';
import { getLatestOffer } from '../terms';
import ValueRow from '../ValueRow';
import { getLatestTransfer } from './status';

const STATES_WITHOUT_PAYOUT = ['declined', 'cancelled', 'refunded'];
const BALANCE_APPEARANCES = {
  unfunded: { tone: 'neutral' },
  held: { tone: 'primary', icon: 'lock-closed' },
  frozen: { tone: 'danger', icon: 'snow' },
  released: { tone: 'success', icon: 'checkmark-circle' },
  refunded: { tone: 'neutral', icon: 'arrow-undo' },
};

function getBalanceStatus(contract) {
  const transfer = getLatestTransfer(contract);
  const hasSucceeded = transfer?.state === 'succeeded';
  if (contract.state === 'disputed') return 'frozen';
  if (transfer?.kind === 'release') return hasSucceeded ? 'released' : 'held';
  if (transfer?.kind === 'refund') return hasSucceeded ? 'refunded' : 'held';
  return hasSucceeded ? 'held' : 'unfunded';
}

/** @param {{contract: import('../../../services/api/schema').ContractDetail}} props */
export default function PaymentCard({ contract }) {
  const { t } = useTranslation();
  const balanceStatus = getBalanceStatus(contract);

  return (
    <>
      <Card style={styles.breakdown}>
        <SectionHeader title={t('contracts.payment.title')}>
          <Pill label={t(`contracts.payment.${balanceStatus}`)} {...BALANCE_APPEARANCES[balanceStatus]} />
        </SectionHeader>
        {STATES_WITHOUT_PAYOUT.includes(contract.state) ? (
          <>
            <ValueRow
              label={t('contracts.payment.amount')}
              value={formatMoney(contract.amountMinor, contract.currency, { exact: true })}
            />
            <ValueRow label={t('contracts.payment.fee')} value={t('contracts.payment.notCharged')} />
          </>
        ) : (
          <PriceBreakdown
            terms={getLatestOffer(contract)}
            viewerRole={contract.viewerRole}
            name={getFirstName(contract.otherParty.name)}
          />
        )}
      </Card>
      {contract.transactions.length > 0 ? (
        <Card style={styles.transactions}>
          <SectionHeader title={t('contracts.payment.transactions')} />
          <TransactionList transactions={contract.transactions} />
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  breakdown: { gap: 8, paddingVertical: 14 },
  transactions: { paddingTop: 14, paddingBottom: 4 },
});
