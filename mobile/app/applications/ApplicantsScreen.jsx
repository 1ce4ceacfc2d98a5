import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import OrganizationThumbnail from '../../components/OrganizationThumbnail';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SkeletonUserCard from '../../components/SkeletonUserCard';
import Text from '../../components/Text';
import { formatDateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { useJob } from '../jobs/queries';
import ApplicantButtons from './ApplicantButtons';
import ApplicantCard from './ApplicantCard';
import { useApplicants, useMarkApplicantsViewed } from './queries';

/** Route params: `{jobId}`. */
export default function ApplicantsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const { data: job } = useJob(jobId);
  const query = useApplicants(jobId);
  useMarkApplicantsViewed(jobId, query.items);
  const isHiring = !job || job.state === 'open';

  const header = (
    <Header title={t('applications.applicants.title')}>
      {job ? (
        <ListRow
          chevron
          leading={
            <OrganizationThumbnail organization={job.organization} fallbackId={job.employer.id} size={40} />
          }
          title={
            <Text variant="label" numberOfLines={1}>
              {job.title}
            </Text>
          }
          subtitle={joinDetails(
            formatDateRange(job.startDate, job.endDate),
            t('jobs.positionsFilled', { filled: job.filledPositions, count: job.positions }),
          )}
          onPress={() => navigation.navigate('JobDetail', { jobId })}
          style={styles.job}
        />
      ) : null}
    </Header>
  );

  return (
    <Screen header={header}>
      <QueryList
        query={query}
        skeleton={<SkeletonUserCard hasButton />}
        header={
          query.items.length > 1 ? (
            <Text variant="meta" color="textSecondary">
              {t('applications.applicants.order')}
            </Text>
          ) : null
        }
        empty={{
          art: 'empty-lighthouse',
          title: t('applications.applicants.emptyTitle'),
          message: t(
            isHiring ? 'applications.applicants.emptyMessage' : 'applications.applicants.emptyClosedMessage',
          ),
          action: {
            label: t('applications.applicants.findCrew'),
            icon: 'people-outline',
            onPress: () => navigation.popTo('Tabs', { screen: 'Crew' }),
          },
        }}
        renderItem={({ item }) => (
          <ApplicantCard applicant={item}>
            <ApplicantButtons applicant={item} jobId={jobId} isHiring={isHiring} />
          </ApplicantCard>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  job: { marginVertical: -10 },
});
