import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import SectionHeader from '../../components/SectionHeader';
import BadgeGrid from './BadgeGrid';
import { usePublicRewards } from './queries';

/**
 * The earned badges on a profile. It renders nothing until there is one.
 *
 * @param {{userId: string}} props
 */
export default function BadgesCard({ userId }) {
  const { t } = useTranslation();
  const { data: rewards } = usePublicRewards(userId);
  if (!rewards?.badges.length) return null;

  return (
    <Card style={styles.card}>
      <SectionHeader title={t('rewards.badges.title')} detail={t('rewards.xp', { xp: rewards.xp })} />
      <BadgeGrid badges={rewards.badges} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
