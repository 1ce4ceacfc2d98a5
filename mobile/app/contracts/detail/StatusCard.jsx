import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import HeroCard from '../../../components/HeroCard';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import { formatDate, formatDateRange } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { getFirstName } from '../../../utils/names';
import { joinDetails } from '../../../utils/text';
import { useNow } from '../../../utils/useNow';
import { formatDeadline } from './formatDeadline';
import { getCountdownPeriod, getStatusFigure, getStatusKey } from './status';

/**
 * The state of the contract in the viewer's words, with its main figure and the next step.
 *
 * @param {{contract: import('../../../services/api/schema').ContractDetail}} props
 */
export default function StatusCard({ contract }) {
  const { t } = useTranslation();
  const figure = getStatusFigure(contract, useNow());
  const period = getCountdownPeriod(contract);

  function getStatusText(part) {
    return t(`contracts.status.${getStatusKey(contract)}.${part}`, {
      context: contract.viewerRole,
      name: getFirstName(contract.otherParty.name),
      amount: formatMoney(contract.amountMinor, contract.currency),
      deadline: period && formatDeadline(period.endAt),
      startDate: formatDate(contract.startDate, { weekday: true }),
    });
  }

  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <Avatar user={contract.otherParty} showOnline={false} />
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} aria-live="polite" variant="headline">
            {getStatusText('title')}
          </Text>
          <Text variant="meta" color="textSecondary">
            {joinDetails(contract.title, formatDateRange(contract.startDate, contract.endDate))}
          </Text>
        </View>
      </View>
      {figure ? (
        <View accessible>
          <Text variant="caption" color="textSecondary">
            {getStatusText('label')}
          </Text>
          <Text variant="display">{figure.text}</Text>
        </View>
      ) : null}
      {figure?.progress === undefined ? null : (
        <ProgressBar progress={figure.progress} label={t('contracts.detail.timeElapsed')} />
      )}
      <Text variant="meta" color="textSecondary">
        {getStatusText('hint')}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 6 },
  heading: { flex: 1 },
});
