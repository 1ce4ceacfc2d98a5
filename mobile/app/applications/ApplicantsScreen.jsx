import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SkeletonUserCard from '../../components/SkeletonUserCard';
import Text from '../../components/Text';
import { formatDateRange } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import JobHeaderRow from '../jobs/JobHeaderRow';
import { isJobOpen } from '../jobs/jobRules';
import { useJob } from '../jobs/queries';
import { openCrewPicks } from '../recommendations/openCrewPicks';
import ApplicantButtons from './ApplicantButtons';
import ApplicantCard from './ApplicantCard';
import { useApplicants, useMarkApplicantsViewed } from './queries';

/** Route params: `{jobId}`. */
export default function ApplicantsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { jobId } = route.params;
  const jobQuery = useJob(jobId);
  const query = useApplicants(jobId);
  useMarkApplicantsViewed(jobId, query.items);
  const isHiring = !jobQuery.data || isJobOpen(jobQuery.data);

  function formatJobSubtitle({ startDate, endDate, filledPositions, positions }) {
    return joinDetails(
      formatDateRange(startDate, endDate),
      t('jobs.positionsFilled', { filled: filledPositions, count: positions }),
    );
  }

  const findCrewAction = {
    label: t('applications.applicants.findCrew'),
    icon: 'people-outline',
    onPress: () => openCrewPicks(navigation, jobId),
  };
  const header = (
    <Header title={t('applications.applicants.title')}>
      <JobHeaderRow query={jobQuery} formatSubtitle={formatJobSubtitle} />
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
          action: isHiring ? findCrewAction : null,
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
