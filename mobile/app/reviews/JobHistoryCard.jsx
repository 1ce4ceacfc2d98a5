import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import CompletedJobRow from './CompletedJobRow';
import { useJobHistory } from './queries';

const PREVIEW_COUNT = 3;

/**
 * A profile's latest completed jobs. It renders nothing without any.
 *
 * @param {{userId: string}} props
 */
export default function JobHistoryCard({ userId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items: jobs } = useJobHistory(userId);
  const seeAllAction = {
    label: t('common.seeAll'),
    onPress: () => navigation.push('JobHistory', { userId }),
  };
  if (jobs.length === 0) return null;

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('reviews.history.title')}
        action={jobs.length > PREVIEW_COUNT ? seeAllAction : undefined}
      />
      {jobs.slice(0, PREVIEW_COUNT).map((job) => (
        <CompletedJobRow key={job.id} job={job} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
});
