import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SkeletonCard from '../../components/SkeletonCard';
import JobSummaryCard from '../jobs/JobSummaryCard';
import ApplicationStatusRow from './ApplicationStatusRow';
import { useMyApplications } from './queries';

export default function MyApplicationsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useMyApplications();

  return (
    <Screen header={<Header title={t('applications.mine.title')} />}>
      <QueryList
        query={query}
        skeleton={<SkeletonCard footerHeight={24} />}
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
          <JobSummaryCard job={item.job}>
            <ApplicationStatusRow application={item} job={item.job} />
          </JobSummaryCard>
        )}
      />
    </Screen>
  );
}
