import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import { useCurrentUser } from '../auth/queries';
import AmountRowSkeleton from './AmountRowSkeleton';
import { useWalletEntries } from './queries';
import { useEmptyWallet } from './useEmptyWallet';
import WalletEntryRow from './WalletEntryRow';

export default function WalletEntriesScreen() {
  const { t } = useTranslation();
  const { mode } = useCurrentUser();
  const query = useWalletEntries(mode);
  const emptyWallet = useEmptyWallet(mode);

  return (
    <Screen background="surface" header={<Header title={t(`wallet.${mode}.entriesTitle`)} />}>
      <QueryList
        variant="rows"
        skeleton={<AmountRowSkeleton />}
        query={query}
        empty={emptyWallet}
        renderItem={({ item }) => <WalletEntryRow entry={item} mode={mode} />}
      />
    </Screen>
  );
}
