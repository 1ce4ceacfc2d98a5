import { useNavigation } from '@react-navigation/native';
import { format, parseISO } from 'date-fns';
import { StyleSheet, View } from 'react-native';

import Stars from '../../components/Stars';
import Text from '../../components/Text';
import UserRow from '../../components/UserRow';
import { joinDetails } from '../../utils/text';
import ModerationMenu from '../moderation/ModerationMenu';

/** @param {{review: import('../../services/api/schema').ReviewSummary}} props */
export default function ReviewEntry({ review }) {
  const navigation = useNavigation();
  const { author } = review;

  return (
    <View style={styles.review}>
      <UserRow
        user={author}
        avatarSize={36}
        subtitle={joinDetails(review.organizationName, format(parseISO(review.createdAt), 'MMM\u00A0yyyy'))}
        action={
          <ModerationMenu
            targetType="review"
            targetId={review.id}
            author={author}
            buttonProps={{ color: 'textTertiary', style: styles.menu }}
          />
        }
        onPress={() => navigation.push('PublicProfile', { userId: author.id })}
        style={styles.author}
      />
      <View style={styles.rating}>
        <Stars count={review.stars} />
        <Text variant="meta" weight="medium" color="textSecondary" numberOfLines={1} style={styles.title}>
          {review.contractTitle}
        </Text>
      </View>
      {review.text ? <Text variant="bodySmall">{review.text}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: 6 },
  author: { marginVertical: -8 },
  menu: { marginRight: -10 },
  rating: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
