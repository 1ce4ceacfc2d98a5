import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import JobCard from '../jobs/JobCard';
import ApplicationStatusRow from './ApplicationStatusRow';
import { useMyApplications } from './queries';

export default function MyApplicationsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useMyApplications();

  return (
    <Screen header={<Header title={t('applications.mine.title')} />}>
      <QueryList
        query={query}
        empty={{
          title: t('applications.mine.emptyTitle'),
          message: t('applications.mine.emptyMessage'),
          action: {
            label: t('applications.mine.findJobs'),
            icon: 'briefcase-outline',
            onPress: () => navigation.popTo('Tabs', { screen: 'Jobs' }),
          },
        }}
        renderItem={({ item }) => (
          <JobCard job={item.job}>
            <ApplicationStatusRow application={item} job={item.job} />
          </JobCard>
        )}
      />
    </Screen>
  );
}
