import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown, ZoomIn } from 'react-native-reanimated';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import Waves from '../../components/Waves';
import { useAdapters } from '../../context/AdaptersContext';
import { Backdrop, createStyles } from '../../context/ThemeContext';
import BadgeEmblem from './BadgeEmblem';
import LevelEmblem from './LevelEmblem';

const DURATION_MS = 4000;

/**
 * Calls `onExpire` after `DURATION_MS` and needs no tap, so it never interrupts a payment or a review.
 *
 * @param {{badge?: import('../../services/api/schema').Badge, level?: number, onExpire: () => void}} props
 */
export default function CelebrationBanner({ badge, level, onExpire }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useAdapters();
  const caption = t(badge ? 'rewards.celebration.badge' : 'rewards.celebration.level');
  const title = badge ? badge.name : t('rewards.celebration.levelTitle', { level });

  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(`${caption}. ${title}`);
    const timer = setTimeout(onExpire, DURATION_MS);
    return () => clearTimeout(timer);
  }, [caption, haptics, onExpire, title]);

  return (
    <Backdrop color="navy">
      <Animated.View entering={FadeInDown} style={styles.banner}>
        <Waves height={44} />
        <Animated.View entering={ZoomIn.delay(150).springify()}>
          {badge ? <BadgeEmblem badge={badge} /> : <LevelEmblem level={level} size={52} />}
        </Animated.View>
        <View style={styles.text}>
          <Text variant="caption" weight="semibold" color="accent">
            {caption}
          </Text>
          <Text variant="title">{title}</Text>
        </View>
        <Icon name="sparkles" size={24} color="accent" />
      </Animated.View>
    </Backdrop>
  );
}

const useStyles = createStyles(({ colors, radii, shadows }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.navyRaised,
    ...shadows.floating,
  },
  text: { flex: 1 },
}));
