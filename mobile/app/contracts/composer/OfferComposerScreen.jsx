import { useTranslation } from 'react-i18next';

import Header from '../../../components/Header';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import SkeletonForm from '../../../components/SkeletonForm';
import SkeletonRow from '../../../components/SkeletonRow';
import { useContract, useOfferOptions } from '../queries';
import OfferForm from './OfferForm';

function parseParams({ counterContractId, renewContractId, rehireContractId }) {
  if (counterContractId) return { kind: 'counter', contractId: counterContractId };
  if (renewContractId) return { kind: 'renew', contractId: renewContractId };
  if (rehireContractId) return { kind: 'rehire', contractId: rehireContractId };
  return { kind: 'new' };
}

/** Takes `{userId, jobId?}`, or one of `counterContractId`, `renewContractId` and `rehireContractId`. */
export default function OfferComposerScreen({ route }) {
  const { t } = useTranslation();
  const { userId, jobId } = route.params;
  const { kind, contractId } = parseParams(route.params);
  const contractQuery = useContract(contractId);
  const optionsQuery = useOfferOptions({ recipientId: userId, jobId });
  const header = <Header leading="close" title={t(`contracts.composer.titles.${kind}`)} />;

  if (contractQuery.data) {
    const contract = contractQuery.data;
    return <OfferForm header={header} kind={kind} recipient={contract.otherParty} contract={contract} />;
  }
  if (optionsQuery.data) {
    const { recipient, jobs } = optionsQuery.data;
    return (
      <OfferForm
        header={header}
        kind={kind}
        recipient={recipient}
        jobs={jobs}
        initialJobId={jobId ?? jobs[0]?.id}
      />
    );
  }
  return (
    <Screen scroll background="surface" header={header}>
      <QueryView
        query={contractId ? contractQuery : optionsQuery}
        skeleton={
          <>
            <SkeletonRow />
            <SkeletonForm />
          </>
        }
      />
    </Screen>
  );
}
