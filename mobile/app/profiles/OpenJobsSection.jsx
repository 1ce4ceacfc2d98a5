import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import SectionHeader from '../../components/SectionHeader';
import JobSummaryCard from '../jobs/JobSummaryCard';
import { useEmployerJobs } from '../jobs/queries';

const PREVIEW_COUNT = 2;

/** @param {{userId: string}} props Renders nothing for a user with no open jobs. */
export default function OpenJobsSection({ userId }) {
  const { t } = useTranslation();
  const { items, hasNextPage, isFetchingNextPage, fetchNextPage } = useEmployerJobs(userId);
  const [isExpanded, setIsExpanded] = useState(false);
  const jobs = isExpanded ? items : items.slice(0, PREVIEW_COUNT);
  if (jobs.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('profiles.openJobs.title')} />
      {jobs.map((job) => (
        <JobSummaryCard key={job.id} job={job} />
      ))}
      {jobs.length < items.length || hasNextPage ? (
        <Button
          variant="secondary"
          size="small"
          label={t('profiles.openJobs.more')}
          loading={isFetchingNextPage}
          onPress={() => (isExpanded ? fetchNextPage() : setIsExpanded(true))}
        />
      ) : null}
    </>
  );
}
