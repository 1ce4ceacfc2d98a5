import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import QueryView from '../../components/QueryView';
import SectionHeader from '../../components/SectionHeader';
import AmountRowSkeleton from './AmountRowSkeleton';
import { useWalletEntries } from './queries';
import WalletEntryRow from './WalletEntryRow';

const RECENT_ENTRY_COUNT = 4;

/** @param {{mode: 'crew'|'employer'}} props */
export default function RecentEntries({ mode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useWalletEntries(mode);
  const seeAllAction = { label: t('common.seeAll'), onPress: () => navigation.navigate('WalletEntries') };
  if (query.data && query.items.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('wallet.byJob')}
        detail={t(`wallet.${mode}.basis`)}
        action={query.items.length > RECENT_ENTRY_COUNT ? seeAllAction : undefined}
        style={styles.header}
      />
      <QueryView
        query={query}
        skeleton={
          <Card divided>
            <AmountRowSkeleton />
            <AmountRowSkeleton />
          </Card>
        }
      >
        {() => (
          <Card divided>
            {query.items.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
              <WalletEntryRow key={entry.id} entry={entry} mode={mode} />
            ))}
          </Card>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 4, marginBottom: -4 },
});
