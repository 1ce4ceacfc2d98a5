import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Header from '../../../components/Header';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import ContractReviewCard from '../../reviews/ContractReviewCard';
import ContractStatePill from '../ContractStatePill';
import OfferActions from '../OfferActions';
import { useContract } from '../queries';
import { isOfferOpen } from '../terms';
import ContractActions from './ContractActions';
import ContractLinks from './ContractLinks';
import ContractSkeleton from './ContractSkeleton';
import ContractTimeline from './ContractTimeline';
import DisputeCard from './DisputeCard';
import { listFooterActions } from './listFooterActions';
import PaymentCard from './PaymentCard';
import PayoutAccountCard from './PayoutAccountCard';
import { getLatestTransfer } from './status';
import StatusCard from './StatusCard';
import StatusWarning from './StatusWarning';
import TermsCard from './TermsCard';
import TransferInstructionsCard from './TransferInstructionsCard';

function renderFooter(contract) {
  if (isOfferOpen(contract)) return <OfferActions contract={contract} />;
  const actions = listFooterActions(contract);
  return actions.length > 0 ? <ContractActions contract={contract} actions={actions} /> : null;
}

function renderOfferCards(contract) {
  return (
    <>
      <StatusCard contract={contract} />
      <TermsCard contract={contract} />
      <PaymentCard contract={contract} />
      <ContractTimeline contract={contract} />
      <ContractLinks contract={contract} />
    </>
  );
}

function renderCards(contract) {
  if (isOfferOpen(contract)) return renderOfferCards(contract);
  const transfer = getLatestTransfer(contract);
  const isAwaitingTransfer = contract.state === 'accepted' && Boolean(transfer?.instructions);
  return (
    <>
      <StatusCard contract={contract} />
      <StatusWarning contract={contract} />
      {isAwaitingTransfer ? <TransferInstructionsCard hold={transfer} /> : null}
      {contract.dispute ? <DisputeCard contract={contract} /> : null}
      <PayoutAccountCard contract={contract} />
      {contract.state === 'completed' ? <ContractReviewCard contractId={contract.id} /> : null}
      <ContractTimeline contract={contract} />
      <PaymentCard contract={contract} />
      <TermsCard contract={contract} />
      <ContractLinks contract={contract} />
    </>
  );
}

/** Route params: `{contractId, action?: 'fund'}`. The action's sheet starts open. */
export default function ContractDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useContract(route.params.contractId);
  const contract = query.data;
  const statePill = contract ? (
    <View role="status" style={styles.statePill}>
      <ContractStatePill {...contract} />
    </View>
  ) : null;

  return (
    <Screen
      scroll
      header={<Header title={t('contracts.detail.title')} actions={statePill} />}
      offlineDetail={t('contracts.detail.offline')}
      onRefresh={query.refetch}
      footer={contract ? renderFooter(contract) : null}
    >
      <QueryView query={query} skeleton={<ContractSkeleton />}>
        {renderCards}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  statePill: { marginRight: 8 },
});
