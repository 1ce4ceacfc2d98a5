import { useTranslation } from 'react-i18next';

import Header from '../../../components/Header';
import QueryView from '../../../components/QueryView';
import Screen from '../../../components/Screen';
import SkeletonPage from '../../../components/SkeletonPage';
import { useJob } from '../queries';
import JobDetailView from './JobDetailView';

/** Route params: `{jobId}`. */
export default function JobDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useJob(route.params.jobId);
  if (query.data) return <JobDetailView job={query.data} onRefresh={query.refetch} />;

  return (
    <Screen scroll header={<Header title={t('jobs.detail.title')} />}>
      <QueryView query={query} skeleton={<SkeletonPage />} />
    </Screen>
  );
}
