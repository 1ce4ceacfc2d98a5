import { StyleSheet } from 'react-native';

import IconTile from '../../components/IconTile';

const MESSAGE_ICONS = { email: 'mail-unread-outline', phone: 'chatbox-ellipses-outline' };

/** @param {{channel: 'email' | 'phone'}} props The channel that delivers a code. */
export default function ChannelTile({ channel }) {
  return <IconTile icon={MESSAGE_ICONS[channel]} size={56} style={styles.tile} />;
}

const styles = StyleSheet.create({
  tile: { borderRadius: 16 },
});
