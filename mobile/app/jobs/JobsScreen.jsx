import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import FloatingButton from '../../components/FloatingButton';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import TextButton from '../../components/TextButton';
import { useCurrentUser } from '../auth/queries';
import PickTabs from '../recommendations/PickTabs';
import { useJobPicks } from '../recommendations/queries';
import NeedCrewCard from '../daywork/NeedCrewCard';
import JobAlertSwitch from '../saved/JobAlertSwitch';
import { useOpenedAlertText } from '../saved/useOpenedAlertText';
import { useSearchResults } from '../search/queries';
import SearchBar from '../search/SearchBar';
import SearchResults from '../search/SearchResults';
import { useSearch } from '../search/useSearch';
import JobResult from './JobResult';

export default function JobsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isEmployer = useCurrentUser().mode === 'employer';
  const search = useSearch('jobs');
  const tab = route.params?.tab === 'picks' ? 'picks' : 'all';
  const isFocused = useIsFocused();
  const queries = {
    all: useSearchResults('jobs', search.params, { subscribed: isFocused, enabled: tab === 'all' }),
    picks: useJobPicks(search.params, { subscribed: isFocused, enabled: tab === 'picks' }),
  };
  const query = queries[tab];
  const isEmpty = query.isSuccess && query.items.length === 0;
  useOpenedAlertText(search.setText);

  const ownListButton = (
    <TextButton
      label={t(isEmployer ? 'jobs.mine.title' : 'applications.mine.title')}
      onPress={() => navigation.navigate(isEmployer ? 'MyJobs' : 'MyApplications')}
    />
  );
  const header = (
    <Header leading="menu" title={t('jobs.title')} actions={ownListButton} tabs={<PickTabs tab={tab} />}>
      <SearchBar search={search} />
    </Header>
  );

  return (
    <Screen header={header} offlineDetail={t('jobs.offline')}>
      <SearchResults
        key={tab}
        search={search}
        query={query}
        header={isEmployer ? <NeedCrewCard /> : <JobAlertSwitch search={search} prominent={isEmpty} />}
        hasFloatingButton={isEmployer}
        renderItem={({ item }) => <JobResult job={item} />}
      />
      {isEmployer ? (
        <FloatingButton icon="add" label={t('jobs.post')} onPress={() => navigation.navigate('PostJob')} />
      ) : null}
    </Screen>
  );
}
