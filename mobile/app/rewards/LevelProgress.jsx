import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import { describeRemainingXp } from './descriptions';
import { useRewards } from './queries';
import XpBar from './XpBar';

/** The viewer's level and XP bar, as the side menu shows them. */
export default function LevelProgress() {
  const { t } = useTranslation();
  const { data: rewards } = useRewards();
  if (!rewards) return null;

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="caption" weight="semibold" color="primaryText">
          {t('common.level', { level: rewards.level })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeRemainingXp(rewards)}
        </Text>
      </View>
      <XpBar rewards={rewards} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
});
