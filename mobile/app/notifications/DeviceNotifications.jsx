import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { useUnreadCounts } from '../../context/UnreadCountsContext';
import { useIsOnline } from '../../stores/connectivity';
import { useFocusedRouteName } from '../navigation/useFocusedRouteName';
import { addPushNoticeListener } from './pushNotices';
import { usePushPermission, useRegisterPushToken } from './queries';
import { openSubject } from './subjects';

const CHAT_ROUTE_NAMES = ['Chat', 'Messages'];

/** Connects the inbox to the phone, where permitted: banners, their taps, the icon badge and the push token. */
export default function DeviceNotifications() {
  const { notifications, crashReporter } = useAdapters();
  const navigation = useNavigation();
  const routeName = useFocusedRouteName();
  const isOnline = useIsOnline();
  const isPermitted = usePushPermission() === 'granted';
  const { mutate: registerToken } = useRegisterPushToken();
  const unreadCounts = useUnreadCounts();
  const badgeCount = unreadCounts.messages + unreadCounts.notifications;
  const isChatting = CHAT_ROUTE_NAMES.includes(routeName);
  const canNavigate = routeName !== undefined;

  useEffect(() => {
    if (isPermitted && isOnline) registerToken();
  }, [isOnline, isPermitted, registerToken]);

  useEffect(() => {
    if (isPermitted) notifications.setBadgeCount(badgeCount).catch(crashReporter.captureError);
  }, [badgeCount, crashReporter, isPermitted, notifications]);

  useEffect(
    () =>
      addPushNoticeListener((notice) => {
        const { subject } = notice.data;
        // An urgent job has an in-app banner, which a system banner would cover.
        const isRedundant = subject === 'urgent_job' || (isChatting && subject === 'conversation');
        if (isPermitted && !isRedundant) {
          notifications.showNotification(notice).catch(crashReporter.captureError);
        }
      }),
    [crashReporter, isChatting, isPermitted, notifications],
  );

  useEffect(
    () => (canNavigate ? notifications.addTapListener((data) => openSubject(navigation, data)) : undefined),
    [canNavigate, navigation, notifications],
  );

  return null;
}
