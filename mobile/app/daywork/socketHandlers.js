import { showInvitation } from '../../stores/invitation';
import { invalidateJobQueries } from '../jobs/queries';

function handleNewNotification(_queryClient, notification) {
  if (notification.subject === 'urgent_job') showInvitation(notification);
}

export default { 'application:update': invalidateJobQueries, 'notification:new': handleNewNotification };
