import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import Screen from '../../components/Screen';
import { useCurrentUser } from '../auth/queries';
import CrewPicksTab from '../recommendations/CrewPicksTab';
import PickTabs from '../recommendations/PickTabs';
import { useResultCount, useSearchResults } from '../search/queries';
import SearchBar from '../search/SearchBar';
import { useSearch } from '../search/useSearch';
import CrewResults from './CrewResults';
import OnlineFilterRow from './OnlineFilterRow';

const PRESENCE_REFRESH_INTERVAL_MS = 60_000;

export default function CrewScreen({ route }) {
  const { t } = useTranslation();
  const search = useSearch('crew');
  const jobId = route.params?.jobId;
  // A user in crew mode can still own a job, and arrive here from it.
  const hasPicks = useCurrentUser().mode === 'employer' || Boolean(jobId);
  const tab = hasPicks && route.params?.tab === 'picks' ? 'picks' : 'all';
  const queryOptions = { subscribed: useIsFocused(), refetchInterval: PRESENCE_REFRESH_INTERVAL_MS };
  const query = useSearchResults('crew', search.params, { ...queryOptions, enabled: tab === 'all' });
  const onlineCountQuery = useResultCount('crew', { ...search.params, online: true }, queryOptions);

  const header = (
    <Header leading="menu" title={t('crew.title')} tabs={hasPicks ? <PickTabs tab={tab} /> : null}>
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
      {tab === 'picks' ? (
        <CrewPicksTab search={search} jobId={jobId} queryOptions={queryOptions} />
      ) : (
        <CrewResults search={search} query={query} />
      )}
    </Screen>
  );
}
