import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CrewResults from '../crew/CrewResults';
import JobPicker from './JobPicker';
import { useAllOpenJobs, useCrewPicks } from './queries';

/**
 * @param {object} props
 * @param {import('../search/useSearch').Search} props.search
 * @param {string} [props.jobId] The newest open job is used unless this is an open job of the user.
 * @param {object} props.queryOptions
 */
export default function CrewPicks({ search, jobId, queryOptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const jobsQuery = useAllOpenJobs(queryOptions);
  const jobs = jobsQuery.data?.items ?? [];
  const selectedJob = jobs.find((job) => job.id === jobId) ?? jobs[0];
  const picksQuery = useCrewPicks(selectedJob?.id, search.params, queryOptions);

  // Until there is a job to rank for, the grid shows the loading, error or empty state of the jobs.
  if (!selectedJob) {
    const empty = {
      art: 'empty-lighthouse',
      title: t('recommendations.noOpenJobs.title'),
      message: t('recommendations.noOpenJobs.message'),
      action: { label: t('jobs.post'), icon: 'add', onPress: () => navigation.navigate('PostJob') },
    };
    return <CrewResults search={search} query={jobsQuery} empty={empty} />;
  }

  const picker = (
    <JobPicker jobs={jobs} selectedJob={selectedJob} onChange={(id) => navigation.setParams({ jobId: id })} />
  );
  return <CrewResults search={search} query={picksQuery} header={picker} />;
}
