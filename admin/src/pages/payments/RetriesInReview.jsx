import { ListChecks } from 'lucide-react';
import DataTable from '../../components/DataTable';
import { useOutgoingTransfers } from '../../services/payments';
import {
  AMOUNT_COLUMN,
  buildActionColumn,
  PURPOSE_COLUMN,
  RECIPIENT_COLUMN,
  REFERENCE_COLUMN,
} from './columns';
import StackedCell from './StackedCell';
import Toolbar from './Toolbar';
import { APPROVE_RETRY, CORRECT_ACCOUNT, CORRECT_RESULT } from './transferActions';

const COLUMNS = [
  RECIPIENT_COLUMN,
  PURPOSE_COLUMN,
  {
    header: 'Last attempt',
    renderCell: ({ previousAttempt }) => (
      <StackedCell
        caption={`${previousAttempt.isReturned ? 'Came back' : 'Failed'}: ${previousAttempt.failureNote}`}
      >
        {REFERENCE_COLUMN.renderCell(previousAttempt)}
      </StackedCell>
    ),
  },
  AMOUNT_COLUMN,
  buildActionColumn([CORRECT_ACCOUNT, CORRECT_RESULT, APPROVE_RETRY]),
];
const EMPTY_LIST = {
  icon: ListChecks,
  title: 'Nothing to check',
  message: 'A transfer that failed or came back waits here before it is sent again.',
};

export default function RetriesInReview() {
  const query = useOutgoingTransfers({ state: 'in_review' });
  return (
    <>
      <Toolbar instructions="Nothing is sent again until someone has checked its last attempt at the bank." />
      <DataTable label="Transfers to check" query={query} columns={COLUMNS} empty={EMPTY_LIST} />
    </>
  );
}
