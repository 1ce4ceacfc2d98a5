import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import { createStyles } from '../../../context/ThemeContext';
import { useFormatDistance } from '../../../stores/preferences';
import { formatDateRange } from '../../../utils/dates';
import { formatMoney, formatRate } from '../../../utils/money';

/** @param {{job: import('../../../services/api/schema').FeedJob, isCompact: boolean}} props */
export default function JobTerms({ job, isCompact }) {
  const { rateMinor, payoutMinor, currency, distanceKm } = job;
  const dayCount = job.startDate === job.endDate ? 1 : job.dayCount;
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDistance = useFormatDistance();
  const terms = [
    {
      icon: 'cash-outline',
      value: formatRate(rateMinor, currency, job.rateUnit),
      detail: t(payoutMinor < rateMinor ? 'feed.job.afterFee' : 'feed.job.feeCovered', {
        amount: formatMoney(payoutMinor, currency),
      }),
    },
    {
      icon: 'calendar-clear-outline',
      value: formatDateRange(job.startDate, job.endDate),
      detail: dayCount === null ? null : t('feed.job.days', { count: dayCount }),
    },
    {
      icon: 'location-outline',
      value: job.location.name,
      detail:
        distanceKm === null
          ? null
          : t('feed.job.distance', { count: distanceKm, distance: formatDistance(distanceKm) }),
    },
  ];

  return (
    <View style={styles.terms}>
      {terms.map(({ icon, value, detail }, index) => (
        <View key={icon} accessible style={[styles.term, index > 0 && styles.divided]}>
          {isCompact ? null : <Icon name={icon} color="accent" style={styles.icon} />}
          <Text
            variant={isCompact ? 'label' : 'headline'}
            align="center"
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
          >
            {value}
          </Text>
          {detail ? (
            <Text
              variant="caption"
              weight="regular"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {detail}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  terms: {
    flexDirection: 'row',
    paddingVertical: 14,
    borderRadius: radii.card,
    backgroundColor: colors.navyRaised,
  },
  term: { flex: 1, alignItems: 'center', paddingHorizontal: 4 },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
  icon: { marginBottom: 6 },
}));
