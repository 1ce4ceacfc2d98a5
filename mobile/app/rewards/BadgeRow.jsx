import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { formatDate } from '../../utils/dates';
import BadgeEmblem from './BadgeEmblem';
import { describeBadgeRule } from './descriptions';

/** @param {{badge: import('../../services/api/schema').BadgeProgress}} props */
export default function BadgeRow({ badge }) {
  const { t } = useTranslation();
  const { name, earnedAt, progress, threshold } = badge;
  const hasProgress = !earnedAt && threshold > 1;
  return (
    <View style={styles.row}>
      <BadgeEmblem badge={badge} locked={!earnedAt} size={48} />
      <View style={styles.content}>
        <View style={styles.title}>
          <Text variant="label">{name}</Text>
          <Text tabular variant="meta" color="textSecondary">
            {earnedAt ? formatDate(earnedAt) : null}
            {hasProgress ? t('rewards.badges.progress', { progress, threshold }) : null}
          </Text>
        </View>
        <Text variant="meta" color="textSecondary">
          {describeBadgeRule(badge)}
        </Text>
        {hasProgress ? <ProgressBar progress={progress / threshold} label={name} style={styles.bar} /> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  content: { flex: 1, gap: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  bar: { marginTop: 6 },
});
