import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CountBadge from '../../components/CountBadge';
import Pill from '../../components/Pill';
import { useUnreadCounts } from '../../context/UnreadCountsContext';
import { useCurrentUser } from '../auth/queries';

function UnreadMessages() {
  return <CountBadge count={useUnreadCounts().messages} tone="primary" />;
}

function Streak() {
  const { t } = useTranslation();
  const count = useCurrentUser().profile.streakDays;
  if (count === 0) return null;
  return <Pill tone="warning" icon="flame" label={t('navigation.streak', { count })} style={styles.pill} />;
}

const VALUE_COMPONENTS = { Messages: UnreadMessages, Rewards: Streak };

/**
 * The value at the end of a side menu link, for the routes that have one.
 *
 * @param {{routeName: string}} props
 */
export default function SideMenuValue({ routeName }) {
  const Value = VALUE_COMPONENTS[routeName];
  return Value ? <Value /> : null;
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'center' },
});
