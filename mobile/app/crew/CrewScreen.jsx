import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import Screen from '../../components/Screen';
import { useResultCount, useSearchResults } from '../search/queries';
import SearchBar from '../search/SearchBar';
import SearchResults from '../search/SearchResults';
import { useSearch } from '../search/useSearch';
import CrewCard from './CrewCard';
import CrewSkeletonRow from './CrewSkeletonRow';
import OnlineFilterRow from './OnlineFilterRow';
import { useCrewGrid } from './useCrewGrid';

const PRESENCE_REFRESH_INTERVAL_MS = 60_000;

export default function CrewScreen() {
  const { t } = useTranslation();
  const search = useSearch('crew');
  const { columnCount, cardWidth } = useCrewGrid();
  const queryOptions = { subscribed: useIsFocused(), refetchInterval: PRESENCE_REFRESH_INTERVAL_MS };
  const query = useSearchResults('crew', search.params, queryOptions);
  const onlineCountQuery = useResultCount('crew', { ...search.params, online: true }, queryOptions);

  const header = (
    <Header leading="menu" title={t('crew.title')}>
      <SearchBar search={search} />
      <OnlineFilterRow
        onlineCount={onlineCountQuery.data}
        value={search.filters.online}
        onValueChange={(online) => search.updateFilters({ online })}
      />
    </Header>
  );

  return (
    <Screen header={header} offlineDetail={t('crew.offline')}>
      {/* A FlatList cannot change its column count while mounted. */}
      <SearchResults
        key={columnCount}
        search={search}
        query={query}
        numColumns={columnCount}
        skeleton={<CrewSkeletonRow columnCount={columnCount} />}
        renderItem={({ item }) => <CrewCard member={item} style={{ width: cardWidth }} />}
      />
    </Screen>
  );
}
