import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import HeroCard from '../../components/HeroCard';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { formatMoney } from '../../utils/money';
import ContractStatePill from './ContractStatePill';
import { formatOfferHeading, formatPayCalculation, isOfferOpen } from './terms';
import TimeLeftPill from './TimeLeftPill';

/** Takes the props of `CurrentOfferCard`. */
export default function OfferCardHeader({ contract, offer }) {
  const { t } = useTranslation();
  const calculation = formatPayCalculation(offer);
  return (
    <HeroCard waveHeight={52} style={styles.header}>
      <View style={styles.headingRow}>
        <View style={styles.heading}>
          <Icon name="document-text-outline" size={18} color="accent" />
          <Text variant="label" style={styles.headingText}>
            {formatOfferHeading(contract, offer)}
          </Text>
        </View>
        {isOfferOpen(contract) ? (
          <TimeLeftPill deadlineAt={contract.deadlineAt} />
        ) : (
          <ContractStatePill {...contract} />
        )}
      </View>
      <View style={styles.amountRow}>
        <Text variant="display">{formatMoney(offer.amountMinor, offer.currency)}</Text>
        <Text variant="meta" color="textSecondary">
          {offer.employerCoversFee ? t('contracts.offer.plusFee', { calculation }) : calculation}
        </Text>
      </View>
      <Text variant="meta" color="textSecondary">
        {contract.title}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 14, borderWidth: 0, borderBottomRightRadius: 0, borderBottomLeftRadius: 0 },
  headingRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 4 },
  heading: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  headingText: { flexShrink: 1 },
  amountRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8, marginTop: 8 },
});
