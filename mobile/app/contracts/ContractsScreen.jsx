import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import TabStrip from '../../components/TabStrip';
import { useCurrentUser } from '../auth/queries';
import ContractCard from './ContractCard';
import { useContracts } from './queries';

const GROUPS = ['active', 'offers', 'past'];
const SEARCH_TABS = { crew: 'Jobs', employer: 'Crew' };

export default function ContractsScreen({ navigation }) {
  const { t } = useTranslation();
  const { mode } = useCurrentUser();
  const [group, setGroup] = useState('active');
  const query = useContracts(group);

  const options = GROUPS.map((value) => ({ value, label: t(`contracts.list.${value}.tab`) }));
  const empty = {
    art: 'empty-document',
    title: t(`contracts.list.${group}.emptyTitle`),
    message: t(`contracts.list.${group}.emptyMessage`),
    action: {
      label: t(`contracts.list.search.${mode}`),
      icon: 'search-outline',
      onPress: () => navigation.popTo('Tabs', { screen: SEARCH_TABS[mode] }),
    },
  };

  return (
    <Screen
      header={
        <Header
          leading="menu"
          title={t('contracts.list.title')}
          tabs={<TabStrip options={options} value={group} onChange={setGroup} />}
        />
      }
    >
      <QueryList
        key={group}
        query={query}
        empty={empty}
        renderItem={({ item }) => <ContractCard contract={item} />}
      />
    </Screen>
  );
}
