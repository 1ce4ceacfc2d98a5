import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Skeleton from '../../components/Skeleton';
import SkeletonCard from '../../components/SkeletonCard';
import SkeletonRow from '../../components/SkeletonRow';

export default function OrganizationSkeleton() {
  return (
    <>
      <Card style={styles.coverCard}>
        <Skeleton height={179} radius={0} />
        <View style={styles.summary}>
          <Skeleton width="60%" height={24} />
          <Skeleton width="45%" />
          <Skeleton height={52} />
        </View>
      </Card>
      <Card style={styles.managersCard}>
        <Skeleton width="30%" height={16} />
        <SkeletonRow />
      </Card>
      <SkeletonCard />
    </>
  );
}

const styles = StyleSheet.create({
  coverCard: { padding: 0, overflow: 'hidden' },
  summary: { gap: 16, padding: 16 },
  managersCard: { paddingBottom: 4 },
});
