import { useIsOnline } from '../stores/connectivity';
import { useOnlineAction } from '../utils/useOnlineAction';
import Button from './Button';

/**
 * A `Button` that is dimmed while offline, when a press only shows `offlineMessage`.
 *
 * @param {{onPress: () => void, offlineMessage?: string}} props Other props go to `Button`.
 */
export default function OnlineButton({ onPress, offlineMessage, ...buttonProps }) {
  const isOnline = useIsOnline();
  const handlePress = useOnlineAction(onPress, offlineMessage);
  return <Button dimmed={!isOnline} onPress={handlePress} {...buttonProps} />;
}
