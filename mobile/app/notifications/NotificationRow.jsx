import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { createStyles } from '../../context/ThemeContext';
import { formatRelativeTime } from '../../utils/dates';
import InvitationAction from '../daywork/InvitationAction';
import { getSubject } from './subjects';

/** @param {{notification: import('../../services/api/schema').NotificationSummary, onPress: () => void}} props */
export default function NotificationRow({ notification, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { icon, tone } = getSubject(notification.subject);
  const isUnread = notification.readAt === null;

  return (
    <View>
      <Touchable onPress={onPress} style={styles.row}>
        <IconTile icon={icon} tone={isUnread ? tone : 'neutral'} />
        <View style={styles.text}>
          <Text variant="label" weight={isUnread ? 'semibold' : 'medium'}>
            {notification.title}
          </Text>
          <Text variant="bodySmall" color="textSecondary">
            {notification.body}
          </Text>
          <Text variant="caption" color={isUnread ? 'primaryText' : 'textTertiary'}>
            {formatRelativeTime(notification.createdAt)}
          </Text>
        </View>
        {isUnread ? (
          <View accessible role="img" aria-label={t('notifications.unread')} style={styles.dot} />
        ) : null}
      </Touchable>
      {notification.subject === 'urgent_job' ? (
        <InvitationAction notification={notification} style={styles.action} />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 14 },
  action: { alignItems: 'flex-start', marginTop: -4, paddingBottom: 14, paddingLeft: 52 },
  text: { flex: 1, gap: 2 },
  dot: { width: 10, height: 10, marginTop: 5, borderRadius: radii.round, backgroundColor: colors.primary },
}));
