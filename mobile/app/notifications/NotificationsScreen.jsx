import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SkeletonRow from '../../components/SkeletonRow';
import TextButton from '../../components/TextButton';
import { useUnreadCounts } from '../../context/UnreadCountsContext';
import NotificationRow from './NotificationRow';
import PushPermissionNote from './PushPermissionNote';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  usePushPermission,
} from './queries';
import { openSubject } from './subjects';

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useNotifications();
  const permission = usePushPermission();
  const hasUnread = useUnreadCounts().notifications > 0;
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();

  function openNotification(notification) {
    if (notification.readAt === null) markRead.mutate(notification.id);
    openSubject(navigation, notification);
  }

  return (
    <Screen
      background="surface"
      header={
        <Header
          title={t('common.notifications')}
          actions={
            hasUnread ? (
              <TextButton
                label={t('notifications.markAllRead')}
                disabled={markAllRead.isPending}
                onPress={() => markAllRead.mutate()}
              />
            ) : null
          }
        />
      }
    >
      <QueryList
        variant="rows"
        skeleton={<SkeletonRow tile />}
        query={query}
        header={
          permission && permission !== 'granted' ? <PushPermissionNote permission={permission} /> : null
        }
        empty={{
          art: 'empty-lighthouse',
          title: t('notifications.empty.title'),
          message: t('notifications.empty.message'),
        }}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
      />
    </Screen>
  );
}
