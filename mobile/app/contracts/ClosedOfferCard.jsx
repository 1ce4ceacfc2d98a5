import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../components/Button';
import Pill from '../../components/Pill';
import Text from '../../components/Text';
import { createStyles } from '../../context/ThemeContext';
import { formatDateRange } from '../../utils/dates';
import { formatMoney, formatRate } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import ContractStatePill from './ContractStatePill';
import { formatOfferHeading } from './terms';

/**
 * An offer that was superseded, declined or cancelled.
 *
 * @param {object} props
 * @param {import('../../services/api/schema').ContractDetail} props.contract
 * @param {import('../../services/api/schema').OfferSummary} props.offer
 */
export default function ClosedOfferCard({ contract, offer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const heading = formatOfferHeading(contract, offer);
  const isSuperseded = offer.version < contract.version;
  const summaryParts = [
    formatRate(offer.rateMinor, offer.currency, offer.rateUnit),
    formatDateRange(offer.startDate, offer.endDate),
    formatMoney(offer.amountMinor, offer.currency),
  ];

  return (
    <View role="group" aria-label={heading} style={styles.card}>
      <View style={styles.header}>
        <Text variant="label" color="textSecondary">
          {heading}
        </Text>
        {isSuperseded ? (
          <Pill label={t('contracts.offer.superseded')} />
        ) : (
          <ContractStatePill {...contract} />
        )}
      </View>
      <Text variant="bodySmall" color="textTertiary" style={styles.summary}>
        {joinDetails(...summaryParts)}
      </Text>
      {isSuperseded ? (
        <Button
          disabled
          size="small"
          icon="lock-closed-outline"
          label={t('contracts.actions.accept')}
          style={styles.button}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  card: {
    width: '100%',
    maxWidth: 300,
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 4,
  },
  summary: { textDecorationLine: 'line-through' },
  button: { marginTop: 6 },
}));
