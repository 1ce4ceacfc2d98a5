import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Header from '../../components/Header';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import SkeletonUserCard from '../../components/SkeletonUserCard';
import { useRatingBreakdown, useReviews } from './queries';
import RatingBreakdownCard from './RatingBreakdownCard';
import ReviewEntry from './ReviewEntry';

export default function ReviewsScreen({ route }) {
  const { t } = useTranslation();
  const { userId } = route.params;
  const query = useReviews(userId);
  const { data: breakdown } = useRatingBreakdown(userId);

  return (
    <Screen header={<Header title={t('reviews.title')} />}>
      <QueryList
        query={query}
        skeleton={<SkeletonUserCard />}
        header={breakdown?.user.ratingCount > 0 ? <RatingBreakdownCard breakdown={breakdown} /> : null}
        empty={{ art: 'empty-bottle', title: t('reviews.emptyTitle'), message: t('reviews.emptyMessage') }}
        renderItem={({ item }) => (
          <Card>
            <ReviewEntry review={item} />
          </Card>
        )}
      />
    </Screen>
  );
}
