import { differenceInHours, parseISO } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Pill from '../../components/Pill';
import { getServerNow } from '../../services/serverClock';
import { APPLICATION_STATUSES, getApplicationStatus } from '../applications/applicationStatus';
import { getJobStatus } from '../jobs/jobRules';
import { useJob } from '../jobs/queries';
import { useMarkNotificationRead } from '../notifications/queries';
import AvailableButton from './AvailableButton';

// An urgent job ends by the close of the day after its publication.
const MAX_OPEN_HOURS = 48;

/**
 * The answer button of an urgent job's inbox row, or the outcome once it cannot be answered.
 *
 * @param {{notification: import('../../services/api/schema').NotificationSummary, style?: object}} props
 */
export default function InvitationAction({ notification: { id, subjectId, createdAt }, style }) {
  const { t } = useTranslation();
  const markRead = useMarkNotificationRead();
  const isRecent = differenceInHours(getServerNow(), parseISO(createdAt)) <= MAX_OPEN_HOURS;
  const { data: job } = useJob(isRecent ? subjectId : null);
  if (!job) return null;

  const canAnswer = !job.application && getJobStatus(job) === 'open';
  const status = job.application ? getApplicationStatus(job.application, job) : 'unavailable';
  return (
    <View style={style}>
      {canAnswer ? (
        <AvailableButton size="small" jobId={job.id} onAnswered={() => markRead.mutate(id)} />
      ) : (
        <Pill label={t(`applications.statuses.${status}`)} {...APPLICATION_STATUSES[status]} />
      )}
    </View>
  );
}
