import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Skeleton from '../../components/Skeleton';
import SkeletonRow from '../../components/SkeletonRow';

const BAR_HEIGHTS = [40, 64, 52, 88, 112, 72];

export default function WalletSkeleton() {
  return (
    <>
      <Card style={styles.chart}>
        <Skeleton width="45%" height={16} />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height) => (
            <Skeleton key={height} width={34} height={height} radius={6} />
          ))}
        </View>
      </Card>
      <Card divided>
        <SkeletonRow tile />
        <SkeletonRow tile />
        <SkeletonRow tile />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 32 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
