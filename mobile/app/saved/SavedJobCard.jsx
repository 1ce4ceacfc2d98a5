import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import TextButton from '../../components/TextButton';
import JobSummaryCard from '../jobs/JobSummaryCard';
import { useRemoveSavedJob } from './queries';

/** @param {{job: import('../../services/api/schema').JobSummary}} props */
export default function SavedJobCard({ job }) {
  const { t } = useTranslation();
  const removeJob = useRemoveSavedJob();
  const removeButton = (
    <TextButton
      icon="bookmark"
      label={t('saved.jobs.remove')}
      disabled={removeJob.isPending}
      onPress={() => removeJob.mutate(job.id)}
      style={styles.button}
    />
  );
  return <JobSummaryCard job={job} footer={removeButton} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
