import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Note from '../../components/Note';
import ProgressBar from '../../components/ProgressBar';
import Stars from '../../components/Stars';
import Text from '../../components/Text';
import UserName from '../../components/UserName';

/** @param {{breakdown: import('../../services/api/schema').RatingBreakdown}} props The user has at least one review. */
export default function RatingBreakdownCard({ breakdown }) {
  const { t } = useTranslation();
  const { user, starCounts } = breakdown;

  return (
    <Card style={styles.card}>
      <UserName user={user} variant="headline" />
      <View style={styles.columns}>
        <View accessible style={styles.average}>
          <Text variant="display">{user.ratingAvg.toFixed(1)}</Text>
          <Stars count={Math.round(user.ratingAvg)} />
          <Text variant="meta" color="textSecondary">
            {t('reviews.count', { count: user.ratingCount })}
          </Text>
        </View>
        <View style={styles.bars}>
          {starCounts.map(({ stars, reviewCount }) => (
            <View key={stars} style={styles.barRow}>
              <Text aria-hidden variant="caption" color="textSecondary" tabular>
                {stars}
              </Text>
              <ProgressBar
                color="star"
                progress={reviewCount / user.ratingCount}
                label={t('reviews.starCount', {
                  stars: t('common.rating.stars', { count: stars }),
                  reviews: t('reviews.count', { count: reviewCount }),
                })}
                style={styles.bar}
              />
              <Text
                aria-hidden
                variant="caption"
                color="textTertiary"
                align="right"
                tabular
                style={styles.count}
              >
                {reviewCount}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <Note icon="shield-checkmark">{t('reviews.verifiedNote')}</Note>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  columns: { flexDirection: 'row', alignItems: 'center', gap: 24 },
  average: { alignItems: 'center', gap: 4 },
  bars: { flex: 1, gap: 2 },
  barRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  bar: { flex: 1 },
  count: { minWidth: 18 },
});
