import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import ListRow from '../../components/ListRow';
import OrganizationThumbnail from '../../components/OrganizationThumbnail';
import SkeletonRow from '../../components/SkeletonRow';
import Text from '../../components/Text';

/**
 * The job that a screen is about, as a row of its `Header`. A tap opens the job.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('./queries').useJob>} props.query
 * @param {(job: import('../../services/api/schema').JobDetail) => string} props.formatSubtitle
 */
export default function JobHeaderRow({ query: { data: job, isLoading }, formatSubtitle }) {
  const navigation = useNavigation();
  if (!job && !isLoading) return null;

  return (
    <View style={styles.row}>
      {job ? (
        <ListRow
          chevron
          leading={
            <OrganizationThumbnail organization={job.organization} fallbackId={job.employer.id} size={44} />
          }
          title={
            <Text variant="headline" numberOfLines={1}>
              {job.title}
            </Text>
          }
          subtitle={formatSubtitle(job)}
          onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        />
      ) : (
        <SkeletonRow tile />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -10 },
});
