import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Chip from '../../components/Chip';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import { useCurrentUser } from '../auth/queries';
import CrewPicks from '../recommendations/CrewPicks';
import { useResultCount, useSearchResults } from '../search/queries';
import SearchBar from '../search/SearchBar';
import { useSearch } from '../search/useSearch';
import CrewResults from './CrewResults';
import OnlineFilterRow from './OnlineFilterRow';

const PRESENCE_REFRESH_INTERVAL_MS = 60_000;

/** Route params: `{order?: 'picks', jobId?}`. */
export default function CrewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const search = useSearch('crew');
  const jobId = route.params?.jobId;
  // A user in crew mode can still own a job, and arrive here from it.
  const hasPicks = useCurrentUser().mode === 'employer' || Boolean(jobId);
  const showsPicks = hasPicks && route.params?.order === 'picks';
  const queryOptions = { subscribed: useIsFocused(), refetchInterval: PRESENCE_REFRESH_INTERVAL_MS };
  const query = useSearchResults('crew', search.params, { ...queryOptions, enabled: !showsPicks });
  const onlineCountQuery = useResultCount('crew', { ...search.params, online: true }, queryOptions);

  const picksSwitch = (
    <Chip
      role="switch"
      icon={showsPicks ? 'sparkles' : 'sparkles-outline'}
      label={t('recommendations.title')}
      selected={showsPicks}
      onPress={() => navigation.setParams({ order: showsPicks ? undefined : 'picks' })}
    />
  );
  const header = (
    <Header leading="menu" title={t('crew.title')} actions={hasPicks ? picksSwitch : null}>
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
      {showsPicks ? (
        <CrewPicks search={search} jobId={jobId} queryOptions={queryOptions} />
      ) : (
        <CrewResults search={search} query={query} />
      )}
    </Screen>
  );
}
