import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import OrganizationThumbnail from '../../components/OrganizationThumbnail';
import Text from '../../components/Text';
import { formatMoney } from '../../utils/money';
import { formatJobPoster } from './jobRules';

/**
 * The thumbnail, title, poster and rate of a job.
 *
 * @param {{job: import('./jobRules').JobSummary}} props
 */
export default function JobHeadline({ job }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <OrganizationThumbnail organization={job.organization} fallbackId={job.employer.id} />
      <View style={styles.text}>
        <Text variant="headline" numberOfLines={3}>
          {job.title}
        </Text>
        <Text variant="meta" color="textSecondary" numberOfLines={1}>
          {formatJobPoster(job)}
        </Text>
      </View>
      <View style={styles.rate}>
        <Text variant="title" maxFontSizeMultiplier={1.3}>
          {formatMoney(job.rateMinor, job.currency)}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {t(`common.rateUnit.${job.rateUnit}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  rate: { alignItems: 'flex-end' },
});
