import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../context/ThemeContext';
import { useIsOnline } from '../stores/connectivity';
import Icon from './Icon';
import Text from './Text';

/**
 * Renders nothing while online.
 *
 * @param {{detail?: string}} props
 */
export default function OfflineBanner({ detail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={detail ? 24 : 20} color="warning" />
      <View style={styles.text}>
        <Text variant="label" color="warning">
          {t('common.offline.title')}
        </Text>
        {detail ? (
          <Text variant="meta" color="warning">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    backgroundColor: colors.warningSoft,
  },
  text: { flex: 1 },
}));
