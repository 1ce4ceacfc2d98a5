import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import MetaItem from '../../components/MetaItem';
import Pill from '../../components/Pill';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { formatDateTime } from '../../utils/dates';

/** @param {{siteName: string, totalCount: number, missingCount: number, updatedAt: string}} props */
export default function RollCallProgress({ siteName, totalCount, missingCount, updatedAt }) {
  const { t } = useTranslation();
  const presentCount = totalCount - missingCount;
  const progressText = t('sites.rollCall.progress', { presentCount, totalCount });

  return (
    <>
      <View>
        <Text variant="meta" color="textSecondary" numberOfLines={1}>
          {siteName}
        </Text>
        <View aria-live="polite" style={styles.countRow}>
          <Text variant="display" maxFontSizeMultiplier={1.3} tabular>
            {progressText}
          </Text>
          {missingCount > 0 ? (
            <Pill tone="warning" label={t('sites.rollCall.missing', { count: missingCount })} />
          ) : (
            <Pill tone="accent" icon="checkmark-circle" label={t('sites.rollCall.complete')} />
          )}
        </View>
      </View>
      <ProgressBar progress={totalCount > 0 ? presentCount / totalCount : 1} label={progressText} />
      <MetaItem
        icon="sync-outline"
        label={t('sites.rollCall.updatedAt', { time: formatDateTime(updatedAt) })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  countRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
