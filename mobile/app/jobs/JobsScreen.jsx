import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import FloatingButton from '../../components/FloatingButton';
import Header from '../../components/Header';
import Screen from '../../components/Screen';
import SkeletonCard from '../../components/SkeletonCard';
import TabStrip from '../../components/TabStrip';
import TextButton from '../../components/TextButton';
import { useCurrentUser } from '../auth/queries';
import NeedCrewButton from '../daywork/NeedCrewButton';
import { useJobPicks } from '../recommendations/queries';
import JobAlertSwitch from '../saved/JobAlertSwitch';
import { useOpenedAlertText } from '../saved/useOpenedAlertText';
import { useSearchResults } from '../search/queries';
import SearchBar from '../search/SearchBar';
import SearchResults from '../search/SearchResults';
import { useSearch } from '../search/useSearch';
import JobResult from './JobResult';

/** Route params: `{tab?: 'all' | 'picks', alertText?}`. */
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
  useOpenedAlertText(search.setText);

  const ownListButton = (
    <TextButton
      label={t(isEmployer ? 'jobs.mine.title' : 'applications.mine.title')}
      onPress={() => navigation.navigate(isEmployer ? 'MyJobs' : 'MyApplications')}
    />
  );
  const tabs = (
    <TabStrip
      options={[
        { value: 'all', label: t('jobs.all') },
        { value: 'picks', label: t('recommendations.title'), icon: 'sparkles' },
      ]}
      value={tab}
      onChange={(value) => navigation.setParams({ tab: value })}
    />
  );
  // Alerts are listed under Saved, which only crew mode has.
  const AlertSwitch = isEmployer ? undefined : JobAlertSwitch;
  const header = (
    <Header leading="menu" title={t('jobs.title')} actions={ownListButton} tabs={tabs}>
      <SearchBar search={search} AlertSwitch={AlertSwitch} />
    </Header>
  );
  const postButtons = (
    <>
      <NeedCrewButton />
      <FloatingButton icon="add" label={t('jobs.post')} onPress={() => navigation.navigate('PostJob')} />
    </>
  );

  return (
    <Screen
      header={header}
      offlineDetail={t('jobs.offline')}
      floatingButtons={isEmployer ? postButtons : null}
    >
      <SearchResults
        key={tab}
        search={search}
        query={queries[tab]}
        emptyTitle={isEmployer ? t('search.jobs.employerEmptyTitle') : undefined}
        AlertSwitch={AlertSwitch}
        skeleton={<SkeletonCard footerHeight={tab === 'picks' ? 24 : 0} />}
        renderItem={({ item }) => <JobResult job={item} />}
      />
    </Screen>
  );
}
