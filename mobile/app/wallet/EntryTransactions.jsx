import QueryView from '../../components/QueryView';
import SkeletonRow from '../../components/SkeletonRow';
import { useContract } from '../contracts/queries';
import TransactionList from './TransactionList';

/** @param {{contractId: string}} props */
export default function EntryTransactions({ contractId }) {
  const query = useContract(contractId);
  return (
    <QueryView query={query} skeleton={<SkeletonRow />}>
      {(contract) => <TransactionList transactions={contract.transactions} />}
    </QueryView>
  );
}
