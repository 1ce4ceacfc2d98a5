import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import BadgeGrid from './BadgeGrid';
import { groupBadges } from './groupBadges';
import { useBadgeColumnCount } from './useBadgeColumnCount';

/**
 * One row of earned badges, which ends with the locked ones that are nearest to being earned.
 *
 * @param {{badges: import('../../services/api/schema').BadgeProgress[]}} props
 */
export default function BadgeHighlightsCard({ badges }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const columnCount = useBadgeColumnCount();
  const { earned, locked } = groupBadges(badges);
  const shownEarned = locked.length > 0 ? earned.slice(0, columnCount - 1) : earned;

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('rewards.badges.title')}
        detail={t('rewards.badges.earnedCount', { count: earned.length })}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Badges') }}
      />
      <BadgeGrid badges={[...shownEarned, ...locked].slice(0, columnCount)} columnCount={columnCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 14 },
});
