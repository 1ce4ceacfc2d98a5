import { differenceInHours, parseISO } from 'date-fns';
import { View } from 'react-native';

import { getServerNow } from '../../services/serverClock';
import { getApplicationStatus } from '../applications/applicationStatus';
import ApplicationStatusPill from '../applications/ApplicationStatusPill';
import { isJobOpen } from '../jobs/jobRules';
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
  const markRead = useMarkNotificationRead();
  const isRecent = differenceInHours(getServerNow(), parseISO(createdAt)) <= MAX_OPEN_HOURS;
  const { data: job } = useJob(isRecent ? subjectId : null);
  if (!job) return null;

  const canAnswer = !job.application && isJobOpen(job);
  const status = job.application ? getApplicationStatus(job.application, job) : 'unavailable';
  return (
    <View style={style}>
      {canAnswer ? (
        <AvailableButton size="small" jobId={job.id} onAnswered={() => markRead.mutate(id)} />
      ) : (
        <ApplicationStatusPill status={status} />
      )}
    </View>
  );
}
