import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Text from '../../components/Text';
import { formatMoney } from '../../utils/money';
import { getFirstName } from '../../utils/names';
import OfferActions from './OfferActions';
import OfferCardHeader from './OfferCardHeader';
import OfferTerms from './OfferTerms';
import { formatOfferHeading, getCounteredOffer, isOfferOpen } from './terms';
import ValueRow from './ValueRow';

/**
 * The latest offer: open, or accepted and so the terms of the contract.
 *
 * @param {object} props
 * @param {import('../../services/api/schema').ContractDetail} props.contract
 * @param {import('../../services/api/schema').OfferSummary} props.offer
 */
export default function CurrentOfferCard({ contract, offer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getFirstName(contract.otherParty.name);
  const canFund = contract.allowedActions.includes('fund');

  const payoutLabel = (
    <>
      <Text variant="label">{t(`contracts.offer.payout.${contract.viewerRole}`, { name })}</Text>{' '}
      {t(offer.employerCoversFee ? 'contracts.offer.feeCovered' : 'contracts.offer.feeDeducted')}
    </>
  );

  return (
    <Card role="group" aria-label={formatOfferHeading(contract, offer)} style={styles.card}>
      <OfferCardHeader contract={contract} offer={offer} />
      <View style={styles.body}>
        <OfferTerms offer={offer} previousOffer={getCounteredOffer(contract)} />
        <Divider />
        <ValueRow
          label={payoutLabel}
          value={
            <Text variant="title" color={contract.state === 'refunded' ? 'textTertiary' : 'success'}>
              {formatMoney(offer.payoutMinor, offer.currency)}
            </Text>
          }
        />
        {isOfferOpen(contract) ? (
          <OfferActions contract={contract} size="small" />
        ) : (
          <Button
            size="small"
            variant={canFund ? 'primary' : 'secondary'}
            label={t(canFund ? 'contracts.offer.reviewAndFund' : 'contracts.offer.viewContract')}
            onPress={() =>
              navigation.navigate('ContractDetail', {
                contractId: contract.id,
                action: canFund ? 'fund' : undefined,
              })
            }
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: '100%', maxWidth: 334, padding: 0 },
  body: { gap: 10, padding: 16, paddingTop: 12 },
});
