import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SkeletonUserCard from '../../components/SkeletonUserCard';
import Text from '../../components/Text';
import ApplicantCard from '../applications/ApplicantCard';
import { useApplicants, useMarkApplicantsViewed } from '../applications/queries';
import { getJobStatus } from '../jobs/jobRules';
import { useJob } from '../jobs/queries';
import { useFanOutSummary } from './queries';
import ResponseButtons from './ResponseButtons';
import ResponsesHeader from './ResponsesHeader';

/** Route params: `{jobId}`. */
export default function UrgentResponsesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { data: job } = useJob(params.jobId);
  const notifiedCount = useFanOutSummary(params.jobId).data?.notifiedCount;
  const query = useApplicants(params.jobId);
  useMarkApplicantsViewed(params.jobId, query.items);
  const isHiring = !job || getJobStatus(job) === 'open';

  function getEmptyKey() {
    if (!isHiring) return 'daywork.responses.ended';
    return notifiedCount === 0 ? 'daywork.responses.unreached' : 'daywork.responses.waiting';
  }

  const orderHint = (
    <Text variant="meta" color="textSecondary">
      {t('daywork.responses.order')}
    </Text>
  );

  return (
    <Screen header={<ResponsesHeader job={job} notifiedCount={notifiedCount} />}>
      <QueryList
        query={query}
        skeleton={<SkeletonUserCard hasButton />}
        header={isHiring && query.items.length > 0 ? orderHint : null}
        empty={{
          art: 'empty-lighthouse',
          title: t(`${getEmptyKey()}.title`),
          message: t(`${getEmptyKey()}.message`),
          secondaryAction: {
            label: t('applications.applicants.findCrew'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Crew' }),
          },
        }}
        renderItem={({ item }) => (
          <ApplicantCard applicant={item}>
            {job ? <ResponseButtons applicant={item} job={job} /> : null}
          </ApplicantCard>
        )}
      />
    </Screen>
  );
}
