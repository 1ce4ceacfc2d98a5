import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { formatDate, formatDateTime } from '../../utils/dates';
import { useContractReviews } from './queries';
import ReviewList from './ReviewList';

/**
 * A completed contract's reviews, and the button to write one until its deadline.
 *
 * @param {{contractId: string}} props
 */
export default function ContractReviewCard({ contractId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useContractReviews(contractId);
  if (!data) return null;
  const reviews = [data.ownReview, data.receivedReview].filter(Boolean);

  return (
    <>
      {data.state === 'open' ? (
        <Card style={styles.invitation}>
          <ListRow
            leading={<IconTile icon="star" tone="warning" />}
            title={t('reviews.contract.openTitle')}
            subtitle={t('reviews.contract.deadline', { deadline: formatDateTime(data.closesAt) })}
          />
          <Button
            size="small"
            variant="secondary"
            label={t('reviews.contract.write')}
            onPress={() => navigation.navigate('ReviewPrompt', { contractId })}
          />
        </Card>
      ) : null}
      {data.state === 'closed' ? (
        <Card divided>
          <ListRow
            leading={<IconTile icon="time-outline" tone="neutral" />}
            title={t('reviews.contract.closedTitle')}
            subtitle={t('reviews.contract.closed', { deadline: formatDate(data.closesAt) })}
          />
        </Card>
      ) : null}
      {reviews.length > 0 ? (
        <Card style={styles.reviews}>
          <SectionHeader title={t('reviews.title')} />
          <ReviewList reviews={reviews} />
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  invitation: { gap: 4, paddingTop: 6 },
  reviews: { gap: 12 },
});
