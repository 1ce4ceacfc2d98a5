import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useToast } from '../../context/OverlayContext';
import BadgeEmblem from './BadgeEmblem';
import { describeBadgeRule } from './descriptions';

/**
 * A tap on a badge explains it. A badge without `earnedAt` is locked.
 *
 * @param {{badges: import('../../services/api/schema').BadgeProgress[], columnCount: number}} props
 */
export default function BadgeGrid({ badges, columnCount }) {
  const { t } = useTranslation();
  const showToast = useToast();
  // Rounded down, because a floating-point sum above 100% would wrap the last column.
  const width = `${Math.floor(100 / columnCount)}%`;

  function describeBadge(badge) {
    const key = badge.earnedAt ? 'rewards.badges.earnedSummary' : 'rewards.badges.lockedSummary';
    return t(key, { ...badge, rule: describeBadgeRule(badge) });
  }

  return (
    <View style={styles.grid}>
      {badges.map((badge) => (
        <Touchable
          key={badge.code}
          onPress={() => showToast(describeBadge(badge))}
          style={[styles.cell, { width }]}
        >
          <BadgeEmblem badge={badge} locked={!badge.earnedAt} />
          <Text
            variant="caption"
            color={badge.earnedAt ? 'textSecondary' : 'textTertiary'}
            align="center"
            numberOfLines={1}
          >
            {badge.name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12, marginHorizontal: -8 },
  cell: { alignItems: 'center', gap: 4 },
});
