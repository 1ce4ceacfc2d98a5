import { useNavigation } from '@react-navigation/native';

import CrewResults from '../crew/CrewResults';
import JobPicker from './JobPicker';
import { useCrewPicks } from './queries';

/**
 * @param {object} props
 * @param {import('../search/useSearch').Search} props.search
 * @param {import('../../services/api/schema').OwnJob[]} props.jobs The open jobs, newest first; not empty.
 * @param {string} [props.jobId] The newest job is used unless this is one of `jobs`.
 * @param {object} props.queryOptions
 */
export default function CrewPicks({ search, jobs, jobId, queryOptions }) {
  const navigation = useNavigation();
  const selectedJob = jobs.find((job) => job.id === jobId) ?? jobs[0];
  const query = useCrewPicks(selectedJob.id, search.params, queryOptions);
  const picker = (
    <JobPicker jobs={jobs} selectedJob={selectedJob} onChange={(id) => navigation.setParams({ jobId: id })} />
  );
  return <CrewResults search={search} query={query} header={picker} />;
}
