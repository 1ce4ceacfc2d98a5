import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Divider from '../../components/Divider';
import QueryView from '../../components/QueryView';
import Sheet from '../../components/Sheet';
import UserRow from '../../components/UserRow';
import { formatDateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useContract } from '../contracts/queries';
import AmountRowSkeleton from './AmountRowSkeleton';
import TransactionList from './TransactionList';

/**
 * The transactions of one contract. It is open while it is mounted.
 *
 * @param {{entry: import('../../services/api/schema').WalletEntry, onClose: () => void}} props
 */
export default function WalletEntrySheet({ entry, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contractQuery = useContract(entry.id);

  function openContract() {
    onClose();
    navigation.navigate('ContractDetail', { contractId: entry.id });
  }

  return (
    <Sheet
      visible
      onClose={onClose}
      title={entry.title}
      contentStyle={styles.content}
      footer={<Button variant="secondary" label={t('wallet.openContract')} onPress={openContract} />}
    >
      <UserRow
        user={entry.counterparty}
        avatarSize={40}
        subtitle={joinDetails(entry.organization?.name, formatDateRange(entry.startDate, entry.endDate))}
      />
      <Divider />
      <QueryView query={contractQuery} skeleton={<AmountRowSkeleton />}>
        {(contract) => <TransactionList transactions={contract.transactions} />}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingVertical: 6 },
});
