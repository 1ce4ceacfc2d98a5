import { useTranslation } from 'react-i18next';

import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SkeletonUserCard from '../../components/SkeletonUserCard';
import Text from '../../components/Text';
import ApplicantCard from '../applications/ApplicantCard';
import { useApplicants, useMarkApplicantsViewed } from '../applications/queries';
import { isJobOpen } from '../jobs/jobRules';
import { useJob } from '../jobs/queries';
import { openCrewPicks } from '../recommendations/openCrewPicks';
import { useFanOutSummary } from './queries';
import ResponseButtons from './ResponseButtons';
import ResponsesHeader from './ResponsesHeader';

/** Route params: `{jobId}`. */
export default function UrgentResponsesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const jobQuery = useJob(params.jobId);
  const job = jobQuery.data;
  const summaryQuery = useFanOutSummary(params.jobId);
  const notifiedCount = summaryQuery.data?.notifiedCount;
  const query = useApplicants(params.jobId);
  useMarkApplicantsViewed(params.jobId, query.items);
  const isHiring = !job || isJobOpen(job);

  /** The offer buttons need the job, so a retry of the list fetches it too. */
  function refetchAll() {
    return Promise.all([query.refetch(), jobQuery.refetch(), summaryQuery.refetch()]);
  }

  function getEmptyKey() {
    if (!isHiring) return 'daywork.responses.ended';
    return notifiedCount === 0 ? 'daywork.responses.unreached' : 'daywork.responses.waiting';
  }

  const findCrewAction = {
    label: t('applications.applicants.findCrew'),
    icon: 'people-outline',
    onPress: () => openCrewPicks(navigation, params.jobId),
  };
  const orderHint = (
    <Text variant="meta" color="textSecondary">
      {t('daywork.responses.order')}
    </Text>
  );

  return (
    <Screen header={<ResponsesHeader jobQuery={jobQuery} notifiedCount={notifiedCount} />}>
      <QueryList
        query={{ ...query, refetch: refetchAll }}
        skeleton={<SkeletonUserCard hasButton />}
        header={isHiring && query.items.length > 0 ? orderHint : null}
        empty={{
          art: 'empty-lighthouse',
          title: t(`${getEmptyKey()}.title`),
          message: t(`${getEmptyKey()}.message`),
          secondaryAction: isHiring ? findCrewAction : null,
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
