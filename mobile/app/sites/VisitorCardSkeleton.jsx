import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Skeleton from '../../components/Skeleton';
import SkeletonRow from '../../components/SkeletonRow';

export default function VisitorCardSkeleton() {
  return (
    <Card style={styles.card}>
      <SkeletonRow />
      <Skeleton width="45%" />
      <View style={styles.buttons}>
        <Skeleton height={44} style={styles.mainButton} />
        <Skeleton width={44} height={44} />
        <Skeleton width={44} height={44} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: 14 },
  buttons: { flexDirection: 'row', gap: 8, marginTop: 12 },
  mainButton: { flex: 1 },
});
