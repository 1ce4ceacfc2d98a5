import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import BadgeGrid from './BadgeGrid';
import { usePublicRewards } from './queries';
import { useBadgeColumnCount } from './useBadgeColumnCount';

const MAX_COLUMN_COUNT = 4;

/**
 * The earned badges on a profile, as one row that expands. It renders nothing until there is one.
 *
 * @param {{userId: string}} props
 */
export default function BadgesCard({ userId }) {
  const { t } = useTranslation();
  const badges = usePublicRewards(userId).data?.badges ?? [];
  const columnCount = useBadgeColumnCount(MAX_COLUMN_COUNT);
  const [isExpanded, setIsExpanded] = useState(false);
  if (badges.length === 0) return null;

  const visibleBadges = isExpanded ? badges : badges.slice(0, columnCount);
  const expandAction = {
    label: t('rewards.badges.seeAll', { count: badges.length }),
    onPress: () => setIsExpanded(true),
  };

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('rewards.badges.title')}
        action={visibleBadges.length < badges.length ? expandAction : undefined}
      />
      <BadgeGrid badges={visibleBadges} columnCount={columnCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 14 },
});
