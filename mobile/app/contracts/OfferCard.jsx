import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Note from '../../components/Note';
import ClosedOfferCard from './ClosedOfferCard';
import CurrentOfferCard from './CurrentOfferCard';
import OfferCardSkeleton from './OfferCardSkeleton';
import { useContract } from './queries';

/**
 * One version of an offer, as a message in the chat. It loads its own contract.
 *
 * @param {{contractId: string, version: number}} props
 */
export default function OfferCard({ contractId, version }) {
  const { t } = useTranslation();
  const { data: contract, isFetching, refetch } = useContract(contractId);
  // A new version's message can arrive before the cached contract is refetched.
  const offer = contract?.offers.find((candidate) => candidate.version === version);

  if (!offer && isFetching) return <OfferCardSkeleton />;
  if (!offer) {
    return (
      <Note
        tone="neutral"
        icon="document-text-outline"
        action={{ label: t('common.retry'), onPress: () => refetch() }}
        style={styles.failure}
      >
        {t('contracts.offer.loadFailed')}
      </Note>
    );
  }
  const isClosed = version < contract.version || ['declined', 'cancelled'].includes(contract.state);
  return isClosed ? (
    <ClosedOfferCard contract={contract} offer={offer} />
  ) : (
    <CurrentOfferCard contract={contract} offer={offer} />
  );
}

const styles = StyleSheet.create({
  failure: { alignSelf: 'stretch' },
});
