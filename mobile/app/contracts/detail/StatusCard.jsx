import { differenceInSeconds, parseISO, subMinutes } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../../components/Avatar';
import HeroCard from '../../../components/HeroCard';
import Note from '../../../components/Note';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import {
  formatCountdown,
  formatDate,
  formatDateRange,
  formatDateTime,
  formatTime,
} from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { getFirstName } from '../../../utils/names';
import { joinDetails } from '../../../utils/text';
import { useNow } from '../../../utils/useNow';
import { getCountdownPeriod, getLatestTransfer, getStatusKey } from './status';

/** Shows a midnight deadline as 23:59 of the day before, since "Tue, 00:00" reads as if Tuesday were included. */
function formatDeadline(deadlineAt) {
  const isMidnight = formatTime(deadlineAt) === '00:00';
  return formatDateTime(subMinutes(parseISO(deadlineAt), isMidnight ? 1 : 0), { weekday: true });
}

function getElapsedFraction({ startAt, endAt }, now) {
  const start = parseISO(startAt);
  const fraction = differenceInSeconds(now, start) / Math.max(differenceInSeconds(parseISO(endAt), start), 1);
  return Math.min(Math.max(fraction, 0), 1);
}

/**
 * Says whose turn it is, with the countdown to the deadline or else the amount that is moving.
 *
 * @param {{contract: import('./status').ContractDetail}} props
 */
export default function StatusCard({ contract }) {
  const { t } = useTranslation();
  const now = useNow();
  const period = getCountdownPeriod(contract);
  const transfer = getLatestTransfer(contract);
  const statusKey = getStatusKey(contract);
  const hasAmount = Boolean(transfer) && statusKey.startsWith(transfer.kind);

  function getStatusText(part) {
    return t(`contracts.status.${statusKey}.${part}`, {
      context: contract.viewerRole,
      name: getFirstName(contract.otherParty.name),
      amount: formatMoney(contract.amountMinor, contract.currency),
      deadline: period && formatDeadline(period.endAt),
      startDate: formatDate(contract.startDate, { weekday: true }),
    });
  }

  return (
    <>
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
        {period || hasAmount ? (
          <View accessible>
            <Text variant="caption" color="textSecondary">
              {getStatusText('label')}
            </Text>
            <Text variant="display">
              {period
                ? formatCountdown(period.endAt, now)
                : formatMoney(transfer.amountMinor, transfer.currency)}
            </Text>
          </View>
        ) : null}
        {period ? (
          <ProgressBar progress={getElapsedFraction(period, now)} label={t('contracts.detail.timeElapsed')} />
        ) : null}
        <Text variant="meta" color="textSecondary">
          {getStatusText('hint')}
        </Text>
      </HeroCard>
      {contract.state === 'submitted' && contract.submittedEarly ? (
        <Note tone="warning" icon="alert-circle">
          {t('contracts.detail.submittedEarly', { endDate: formatDate(contract.endDate) })}
        </Note>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: 6 },
  heading: { flex: 1 },
});
