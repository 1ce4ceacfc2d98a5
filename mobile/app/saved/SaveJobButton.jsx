import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import { useAdapters } from '../../context/AdaptersContext';
import { useAddSavedJob, useIsJobSaved, useRemoveSavedJob } from './queries';

/** @param {{jobId: string}} props Other props go to `IconButton`. */
export default function SaveJobButton({ jobId, ...buttonProps }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const addJob = useAddSavedJob();
  const removeJob = useRemoveSavedJob();
  const isSaved = (useIsJobSaved(jobId) || addJob.isPending) && !removeJob.isPending;

  function toggleSaved() {
    haptics.playSelection();
    if (isSaved) removeJob.mutate(jobId);
    else addJob.mutate(jobId);
  }

  return (
    <IconButton
      icon={isSaved ? 'bookmark' : 'bookmark-outline'}
      label={t(isSaved ? 'saved.jobs.remove' : 'saved.jobs.add')}
      onPress={toggleSaved}
      {...buttonProps}
    />
  );
}
