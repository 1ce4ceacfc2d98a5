import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import { countDays, formatDateRange } from '../../utils/dates';
import { formatMoney, formatRate } from '../../utils/money';
import ChangedValue from './ChangedValue';
import { formatQuantity } from './terms';
import ValueRow from './ValueRow';

/** A quantity that follows from the dates or the rate unit is not listed as a change of its own. */
function hasImpliedQuantity({ rateUnit, quantity, startDate, endDate }) {
  if (rateUnit === 'day') return quantity === countDays(startDate, endDate);
  return rateUnit !== 'hour';
}

/**
 * An offer's dates and terms, and what changed since `previousOffer`.
 *
 * @param {object} props
 * @param {import('../../services/api/schema').OfferSummary} props.offer
 * @param {import('../../services/api/schema').OfferSummary} [props.previousOffer]
 */
export default function OfferTerms({ offer, previousOffer }) {
  const { t } = useTranslation();
  const hasSameUnit = previousOffer?.rateUnit === offer.rateUnit;
  const formatters = {
    rate: ({ rateMinor, currency, rateUnit }) =>
      hasSameUnit ? formatMoney(rateMinor, currency) : formatRate(rateMinor, currency, rateUnit),
    dates: ({ startDate, endDate }) => formatDateRange(startDate, endDate),
    quantity: formatQuantity,
    fee: ({ employerCoversFee }) =>
      t(employerCoversFee ? 'contracts.roles.employer' : 'contracts.roles.crew'),
    terms: ({ terms }) => terms || t('contracts.terms.none'),
  };

  const changedGroups = previousOffer
    ? offer.changes.filter(
        (group) => group !== 'quantity' || ![previousOffer, offer].every(hasImpliedQuantity),
      )
    : [];
  const unchangedGroups = (offer.terms ? ['dates', 'terms'] : ['dates']).filter(
    (group) => !changedGroups.includes(group),
  );

  return (
    <View style={styles.rows}>
      {changedGroups.length > 0 ? <Text variant="label">{t('contracts.terms.whatChanged')}</Text> : null}
      {changedGroups.map((group) => (
        <ValueRow
          key={group}
          label={t(`contracts.terms.${group}`, { context: hasSameUnit ? offer.rateUnit : undefined })}
          value={
            <ChangedValue previous={formatters[group](previousOffer)} current={formatters[group](offer)} />
          }
        />
      ))}
      {unchangedGroups.map((group) => (
        <ValueRow
          key={group}
          label={t(`contracts.terms.${group}`, { context: previousOffer ? 'unchanged' : undefined })}
          value={<Text variant="bodySmall">{formatters[group](offer)}</Text>}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: 6 },
});
