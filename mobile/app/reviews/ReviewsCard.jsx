import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import QueryView from '../../components/QueryView';
import SectionHeader from '../../components/SectionHeader';
import SkeletonRow from '../../components/SkeletonRow';
import Text from '../../components/Text';
import { useReviews } from './queries';
import ReviewList from './ReviewList';

const PREVIEW_COUNT = 2;

/**
 * A profile's latest reviews.
 *
 * @param {{userId: string, ratingCount: number}} props
 */
export default function ReviewsCard({ userId, ratingCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useReviews(userId);
  const seeAllAction = {
    label: t('reviews.seeAll', { count: ratingCount }),
    onPress: () => navigation.push('Reviews', { userId }),
  };

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={t('reviews.title')}
        action={query.items.length > PREVIEW_COUNT ? seeAllAction : undefined}
      />
      <QueryView query={query} skeleton={<SkeletonRow />}>
        {() =>
          query.items.length > 0 ? (
            <ReviewList reviews={query.items.slice(0, PREVIEW_COUNT)} />
          ) : (
            <Text variant="bodySmall" color="textSecondary">
              {t('reviews.emptyMessage')}
            </Text>
          )
        }
      </QueryView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
