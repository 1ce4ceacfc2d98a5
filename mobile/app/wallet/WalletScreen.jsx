import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import { useCurrentUser } from '../auth/queries';
import CurrencySelect from './CurrencySelect';
import MonthlyChart from './MonthlyChart';
import PayoutAccountRow from './PayoutAccountRow';
import PendingNotes from './PendingNotes';
import { usePayoutAccount, useWallet } from './queries';
import RecentEntries from './RecentEntries';
import StatementRow from './StatementRow';
import TotalsSkeleton from './TotalsSkeleton';
import { useEmptyWallet } from './useEmptyWallet';
import WalletSkeleton from './WalletSkeleton';
import WalletTotals from './WalletTotals';

export default function WalletScreen({ navigation }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { mode } = useCurrentUser();
  const walletQuery = useWallet(mode);
  const { data: account } = usePayoutAccount();
  const emptyWallet = useEmptyWallet(mode);
  const [currency, setCurrency] = useState(null);
  const allTotals = walletQuery.data?.totals ?? [];
  const totals = allTotals.find((candidate) => candidate.currency === currency) ?? allTotals[0];

  const totalsSkeleton = walletQuery.isLoading ? <TotalsSkeleton /> : null;
  const header = (
    <Header
      leading="menu"
      tone="navy"
      title={t('wallet.title')}
      actions={
        allTotals.length > 1 ? (
          <CurrencySelect totals={allTotals} value={totals.currency} onChange={setCurrency} />
        ) : null
      }
    >
      {totals ? <WalletTotals totals={totals} mode={mode} /> : totalsSkeleton}
    </Header>
  );

  return (
    <Screen scroll header={header} onRefresh={() => queryClient.invalidateQueries({ queryKey: ['wallet'] })}>
      <QueryView query={walletQuery} skeleton={<WalletSkeleton />}>
        {() => (
          <>
            {totals ? (
              <>
                {allTotals.map((currencyTotals) => (
                  <PendingNotes
                    key={currencyTotals.currency}
                    totals={currencyTotals}
                    mode={mode}
                    isAccountMissing={account === null}
                  />
                ))}
                {totals.paidCount > 0 ? <MonthlyChart totals={totals} mode={mode} /> : null}
                <RecentEntries mode={mode} />
              </>
            ) : (
              <EmptyState {...emptyWallet} />
            )}
            {mode === 'crew' && account !== undefined ? (
              <Card divided>
                <PayoutAccountRow
                  chevron
                  account={account}
                  onPress={() => navigation.navigate('PayoutAccount')}
                />
              </Card>
            ) : null}
            {totals ? (
              <Card divided>
                <StatementRow />
              </Card>
            ) : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
