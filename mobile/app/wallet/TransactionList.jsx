import { Fragment } from 'react';
import { View } from 'react-native';

import Divider from '../../components/Divider';
import TransactionRow from './TransactionRow';

/** @param {{transactions: import('../../services/api/schema').TransactionSummary[]}} props */
export default function TransactionList({ transactions }) {
  // A fee fails only with its returned release, whose row already reports the return.
  const listedTransactions = transactions.filter(({ kind, state }) => kind !== 'fee' || state !== 'failed');
  return (
    <View role="list">
      {listedTransactions.map((transaction, index) => (
        <Fragment key={transaction.id}>
          {index > 0 ? <Divider /> : null}
          <TransactionRow transaction={transaction} />
        </Fragment>
      ))}
    </View>
  );
}
