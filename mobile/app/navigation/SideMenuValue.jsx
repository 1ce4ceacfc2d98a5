import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import CountBadge from '../../components/CountBadge';
import Pill from '../../components/Pill';
import Text from '../../components/Text';
import { useUnreadCounts } from '../../context/UnreadCountsContext';
import { formatMoney } from '../../utils/money';
import { useCurrentUser } from '../auth/queries';
import { useNetworkCounts } from '../network/queries';
import { useWallet } from '../wallet/queries';

function UnreadMessages() {
  return <CountBadge count={useUnreadCounts().messages} tone="primary" />;
}

/** Shows the first currency; amounts in different currencies are never added. */
function HeldMoney() {
  const { t } = useTranslation();
  const wallet = useWallet(useCurrentUser().mode).data;
  const heldTotals = wallet?.totals.filter((total) => total.heldMinor > 0) ?? [];
  if (heldTotals.length === 0) return null;
  const amount = formatMoney(heldTotals[0].heldMinor, heldTotals[0].currency);
  return (
    <Text variant="meta" color="textSecondary">
      {t(heldTotals.length > 1 ? 'navigation.heldAndMore' : 'navigation.held', { amount })}
    </Text>
  );
}

function Streak() {
  const { t } = useTranslation();
  const count = useCurrentUser().profile.streakDays;
  if (count === 0) return null;
  return <Pill tone="warning" icon="flame" label={t('navigation.streak', { count })} style={styles.pill} />;
}

function ConnectionRequests() {
  const { t } = useTranslation();
  const count = useNetworkCounts().data?.receivedCount;
  if (!count) return null;
  return (
    <Text variant="meta" color="textSecondary">
      {t('network.requestCount', { count })}
    </Text>
  );
}

const VALUE_COMPONENTS = {
  Messages: UnreadMessages,
  Wallet: HeldMoney,
  Rewards: Streak,
  Network: ConnectionRequests,
};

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
