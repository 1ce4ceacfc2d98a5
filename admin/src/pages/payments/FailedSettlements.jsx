import { CircleCheck, Clock, RotateCw } from 'lucide-react';
import DataTable from '../../components/DataTable';
import Pill from '../../components/Pill';
import UserLink from '../../components/UserLink';
import { fetchFailedSettlements } from '../../services/payments';
import { usePagedQuery } from '../../services/usePagedQuery';
import { formatCode, formatDateTime } from '../../utils/format';
import { AMOUNT_COLUMN } from './columns';
import StackedCell from './StackedCell';
import Toolbar from './Toolbar';

const KIND_LABELS = { release: 'Payout', refund: 'Refund' };

function renderNextAttempt({ awaitsBankDetails, retryAt }) {
  if (awaitsBankDetails)
    return (
      <Pill tone="warning" icon={Clock}>
        Waiting for bank details
      </Pill>
    );
  if (retryAt) return formatDateTime(retryAt);
  return (
    <Pill tone="primary" icon={RotateCw}>
      In progress
    </Pill>
  );
}

const COLUMNS = [
  {
    header: 'Recipient',
    hasAvatar: true,
    renderCell: (row) => <UserLink user={row.recipient} caption={row.contractTitle} />,
  },
  {
    header: 'Cause',
    renderCell: (row) => (
      <StackedCell caption={`${KIND_LABELS[row.kind]}, attempt ${row.attemptNumber}`}>
        {row.failureNote ?? formatCode(row.failureReason)}
      </StackedCell>
    ),
  },
  { header: 'Next attempt', renderCell: renderNextAttempt },
  AMOUNT_COLUMN,
];

export default function FailedSettlements() {
  const query = usePagedQuery({ queryKey: ['payments', 'failed'], fetchPage: fetchFailedSettlements });
  return (
    <>
      <Toolbar instructions="The money is still in escrow. Each next attempt appears under To check." />
      <DataTable
        label="Failed payouts and refunds"
        query={query}
        columns={COLUMNS}
        empty={{
          icon: CircleCheck,
          title: 'No failures',
          message: 'No payout or refund is waiting for another attempt.',
        }}
      />
    </>
  );
}
