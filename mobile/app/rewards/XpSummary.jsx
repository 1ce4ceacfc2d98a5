import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../components/Text';
import { describeRemainingXp } from './descriptions';
import LevelEmblem from './LevelEmblem';
import XpBar from './XpBar';

/** @param {{rewards: import('../../services/api/schema').Rewards}} props */
export default function XpSummary({ rewards }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.total}>
        <LevelEmblem level={rewards.level} />
        <View style={styles.text}>
          <Text role="heading" aria-level={2} variant="display" maxFontSizeMultiplier={1.3}>
            {t('rewards.xp', { xp: rewards.xp })}
          </Text>
          <Text variant="bodySmall" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {t('rewards.levelSummary', { level: rewards.level, remaining: describeRemainingXp(rewards) })}
          </Text>
        </View>
      </View>
      <View style={styles.bar}>
        <XpBar rewards={rewards} height={8} />
        <View style={styles.bounds}>
          {[rewards.levelXp, rewards.nextLevelXp].map((xp) => (
            <Text key={xp} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {t('rewards.xp', { xp })}
            </Text>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1 },
  bar: { gap: 6 },
  bounds: { flexDirection: 'row', justifyContent: 'space-between' },
});
