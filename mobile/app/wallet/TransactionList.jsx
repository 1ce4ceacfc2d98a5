import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Divider from '../../components/Divider';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { formatDateTime } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

const KIND_TILES = {
  hold: { icon: 'lock-closed-outline', tone: 'primary' },
  release: { icon: 'cash-outline', tone: 'success' },
  refund: { icon: 'arrow-undo-outline', tone: 'neutral' },
  fee: { icon: 'receipt-outline', tone: 'neutral' },
};
const STATE_COLORS = { pending: 'warning', succeeded: 'success', failed: 'danger' };

/** @param {{transactions: import('../../services/api/schema').TransactionSummary[]}} props */
export default function TransactionList({ transactions }) {
  const { t } = useTranslation();

  function renderRow({ kind, state, status, amountMinor, currency, failureReason, ...times }) {
    const details = [
      formatDateTime(times.resolvedAt ?? times.createdAt),
      failureReason && t(`wallet.transaction.failure.${failureReason}`),
      times.retryAt && t('wallet.transaction.retry', { time: formatDateTime(times.retryAt) }),
    ];
    const { icon, tone } = KIND_TILES[kind];
    return (
      <ListRow
        accessible
        role="listitem"
        leading={<IconTile icon={icon} tone={state === 'succeeded' ? tone : STATE_COLORS[state]} />}
        title={t(`wallet.transaction.${kind}`)}
        subtitle={details.filter(Boolean).join('\n')}
        trailing={
          <>
            <Text variant="label" tabular>
              {formatMoney(amountMinor, currency, { exact: true })}
            </Text>
            <Text variant="caption" color={STATE_COLORS[state]} align="right">
              {t(`wallet.transaction.status.${status}`)}
            </Text>
          </>
        }
      />
    );
  }

  return (
    <View role="list">
      {transactions.map((transaction, index) => (
        <Fragment key={transaction.id}>
          {index > 0 ? <Divider /> : null}
          {renderRow(transaction)}
        </Fragment>
      ))}
    </View>
  );
}
