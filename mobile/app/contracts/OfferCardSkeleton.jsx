import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Skeleton from '../../components/Skeleton';
import SkeletonGroup from '../../components/SkeletonGroup';

export default function OfferCardSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      <Card style={styles.card}>
        <Skeleton width="50%" height={14} />
        <Skeleton width="36%" height={34} radius={8} />
        <Skeleton width="42%" />
        <Skeleton style={styles.section} />
        <Skeleton />
        <Skeleton height={44} style={styles.section} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { width: '100%', maxWidth: 334 },
  card: { gap: 14 },
  section: { marginTop: 14 },
});
