import { useTranslation } from 'react-i18next';

import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import { formatDateTime } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import AmountStatus from './AmountStatus';

const KIND_TILES = {
  hold: { icon: 'lock-closed-outline', tone: 'primary' },
  release: { icon: 'cash-outline', tone: 'success' },
  refund: { icon: 'arrow-undo-outline', tone: 'neutral' },
  fee: { icon: 'receipt-outline', tone: 'neutral' },
};

function getAppearance({ kind, state, failureReason }) {
  if (state === 'succeeded') return { tone: KIND_TILES[kind].tone, color: 'success' };
  if (state === 'pending') return { tone: 'warning', color: 'warning' };
  if (failureReason === 'cancelled') return { tone: 'neutral', color: 'textSecondary' };
  return { tone: 'danger', color: 'danger' };
}

/** @param {{transaction: import('../../services/api/schema').TransactionSummary}} props */
export default function TransactionRow({ transaction }) {
  const { t } = useTranslation();
  const { kind, status, failureReason } = transaction;
  const { tone, color } = getAppearance(transaction);
  const details = [
    formatDateTime(transaction.resolvedAt ?? transaction.createdAt),
    failureReason && t(`wallet.transaction.failure.${failureReason}`),
    transaction.retryAt && t('wallet.transaction.retry'),
  ];

  return (
    <ListRow
      accessible
      role="listitem"
      leading={<IconTile icon={KIND_TILES[kind].icon} tone={tone} />}
      title={t(`wallet.transaction.${kind}`)}
      subtitle={details.filter(Boolean).join('\n')}
      trailing={
        <AmountStatus
          amount={formatMoney(transaction.amountMinor, transaction.currency, { exact: true })}
          label={t(`wallet.transaction.status.${status}`, { context: failureReason })}
          color={color}
        />
      }
    />
  );
}
