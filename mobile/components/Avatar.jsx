import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createStyles } from '../context/ThemeContext';
import { useIsOnline } from '../stores/connectivity';
import { getAvatarTint } from '../utils/avatars';
import { getInitials } from '../utils/names';
import RemoteImage from './RemoteImage';
import Text from './Text';

/**
 * Shows the user's photo over their initials, which remain visible while it loads or if it fails.
 *
 * @param {object} props
 * @param {{id: string, name: string, photoUrl?: string|null, online?: boolean}} props.user
 * @param {number} [props.size]
 * @param {boolean} [props.showOnline] Whether an online user gets the presence dot.
 */
export default function Avatar({ user, size = 44, showOnline = true, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Without a connection, `user.online` is stale.
  const isPresenceKnown = useIsOnline();
  const tint = getAvatarTint(user.id);
  const dotSize = Math.min(18, Math.max(12, Math.round(size * 0.27)));
  const initialsStyle = { color: tint.foreground, fontSize: size * 0.36, lineHeight: size * 0.5 };

  return (
    <View style={[{ width: size, height: size }, style]}>
      <View aria-hidden style={[styles.disc, { backgroundColor: tint.background }]}>
        <Text weight="semibold" allowFontScaling={false} style={initialsStyle}>
          {getInitials(user.name)}
        </Text>
        {user.photoUrl ? <RemoteImage path={user.photoUrl} style={StyleSheet.absoluteFill} /> : null}
      </View>
      {showOnline && isPresenceKnown && user.online ? (
        <View
          accessible
          role="img"
          aria-label={t('common.online')}
          style={[styles.dot, { width: dotSize, height: dotSize }]}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
  dot: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    borderWidth: 2,
    borderColor: colors.backdrop,
    borderRadius: radii.round,
    backgroundColor: colors.online,
  },
}));
