import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import CrewPicks from './CrewPicks';
import { useAllOpenJobs } from './queries';

/** Loads the employer's open jobs. The props go to `CrewPicks`. */
export default function CrewPicksTab(picksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const emptyState = (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        art="empty-lighthouse"
        title={t('recommendations.noOpenJobs.title')}
        message={t('recommendations.noOpenJobs.message')}
        action={{ label: t('jobs.post'), icon: 'add', onPress: () => navigation.navigate('PostJob') }}
      />
    </ScrollView>
  );
  return (
    <QueryView padded query={useAllOpenJobs(picksProps.queryOptions)}>
      {(jobs) => (jobs.length > 0 ? <CrewPicks jobs={jobs} {...picksProps} /> : emptyState)}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
