import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Skeleton from '../../components/Skeleton';
import AmountRowSkeleton from './AmountRowSkeleton';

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
      <Skeleton width={120} height={16} style={styles.heading} />
      <Card divided>
        <AmountRowSkeleton />
        <AmountRowSkeleton />
        <AmountRowSkeleton />
        <AmountRowSkeleton />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 32 },
  heading: { marginTop: 6 },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});
