import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import SkeletonUserCard from '../../components/SkeletonUserCard';
import TabStrip from '../../components/TabStrip';
import { useDebouncedValue } from '../../utils/useDebouncedValue';
import CommunityCard from './CommunityCard';
import { useCommunities } from './queries';

const TABS = ['all', 'joined'];

export default function CommunitiesScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('all');
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const communitiesQuery = useCommunities({ query, joined: tab === 'joined' });
  const createAction = {
    label: t('communities.editor.newTitle'),
    onPress: () => navigation.navigate('NewCommunity'),
  };
  const browseAction = { label: t('communities.browse'), onPress: () => setTab('all') };
  const options = TABS.map((value) => ({ value, label: t(`communities.tabs.${value}`) }));
  const emptyKey = query ? 'noMatches' : tab;

  const header = (
    <Header
      leading="menu"
      title={t('communities.title')}
      actions={<IconButton icon="add-circle-outline" {...createAction} />}
      tabs={<TabStrip options={options} value={tab} onChange={setTab} />}
    >
      <SearchField value={searchText} onChangeText={setSearchText} placeholder={t('communities.search')} />
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryList
        query={communitiesQuery}
        skeleton={<SkeletonUserCard />}
        empty={{
          art: 'empty-lighthouse',
          icon: query ? 'search-outline' : undefined,
          title: t(`communities.empty.${emptyKey}.title`),
          message: t(`communities.empty.${emptyKey}.message`),
          action: tab === 'joined' ? browseAction : createAction,
        }}
        renderItem={({ item }) => <CommunityCard community={item} />}
      />
    </Screen>
  );
}
