import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import SectionHeader from '../../../components/SectionHeader';
import { formatRate } from '../../../utils/money';
import OfferTerms from '../OfferTerms';
import { getCounteredOffer, getLatestOffer } from '../terms';
import ValueRow from '../ValueRow';

/** @param {{contract: import('../../../services/api/schema').ContractDetail}} props */
export default function TermsCard({ contract }) {
  const { t } = useTranslation();
  const { organization } = contract;
  const offer = getLatestOffer(contract);
  const previousOffer = getCounteredOffer(contract);

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('contracts.terms.title')}
        detail={t('contracts.terms.version', { version: offer.version })}
      />
      {organization ? (
        <ValueRow label={t(`contracts.terms.${organization.kind}`)} value={organization.name} />
      ) : null}
      <ValueRow
        label={t('contracts.terms.rate')}
        value={formatRate(offer.rateMinor, offer.currency, offer.rateUnit)}
      />
      {previousOffer ? <Divider style={styles.divider} /> : null}
      <OfferTerms offer={offer} previousOffer={previousOffer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14 },
  divider: { marginVertical: 4 },
});
