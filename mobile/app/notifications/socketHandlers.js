import { publishPushNotice } from './pushNotices';
import { applyUnreadCounts } from './queries';
import { getSubject } from './subjects';

function handleNewNotification(queryClient, { subject }) {
  const areas = ['notifications', ...getSubject(subject).areas];
  areas.forEach((area) => queryClient.invalidateQueries({ queryKey: [area] }));
}

export default {
  'notification:new': handleNewNotification,
  'notification:read': applyUnreadCounts,
  'push:notice': (_queryClient, notice) => publishPushNotice(notice),
};
