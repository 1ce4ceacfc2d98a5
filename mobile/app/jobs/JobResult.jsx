import { memo } from 'react';

import JobReasons from '../recommendations/JobReasons';
import JobSummaryCard from './JobSummaryCard';

/** @param {{job: import('../../services/api/schema').JobSummary | import('../../services/api/schema').JobPick}} props */
function JobResult({ job }) {
  return (
    <JobSummaryCard job={job}>
      {job.reasons?.length > 0 ? <JobReasons reasons={job.reasons} /> : null}
    </JobSummaryCard>
  );
}

export default memo(JobResult);
