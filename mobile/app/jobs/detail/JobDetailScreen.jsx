import { useTranslation } from 'react-i18next';

import Header from '../../../components/Header';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import { useTheme } from '../../../context/ThemeContext';
import { useJob } from '../queries';
import JobDetailSkeleton from './JobDetailSkeleton';
import JobDetailView from './JobDetailView';

/** Route params: `{jobId}`. */
export default function JobDetailScreen({ route }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const query = useJob(route.params.jobId);
  if (query.data) return <JobDetailView job={query.data} onRefresh={query.refetch} />;
  if (query.isLoading) {
    return (
      <Screen header={<Header tone="overlay" statusBarStyle={isDark ? 'light' : 'dark'} />}>
        <JobDetailSkeleton />
      </Screen>
    );
  }

  return (
    <Screen scroll header={<Header title={t('jobs.detail.title')} />}>
      <QueryView query={query} />
    </Screen>
  );
}
