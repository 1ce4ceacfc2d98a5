import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUnreadCounts } from '../context/UnreadCountsContext';
import IconButton from './IconButton';

export default function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notifications: count } = useUnreadCounts();
  return (
    <IconButton
      icon="notifications-outline"
      label={count > 0 ? t('common.notificationsUnread', { count }) : t('common.notifications')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
