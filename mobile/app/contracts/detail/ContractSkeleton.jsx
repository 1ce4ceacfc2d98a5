import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import HeroCard from '../../../components/HeroCard';
import Skeleton from '../../../components/Skeleton';
import SkeletonSection from '../../../components/SkeletonSection';

const STEP_LABEL_WIDTHS = [66, 64, 52, 76, 72, 74];

export default function ContractSkeleton() {
  return (
    <>
      <HeroCard style={styles.status}>
        <View style={styles.row}>
          <Skeleton width={44} height={44} radius={22} />
          <View style={styles.fill}>
            <Skeleton width="70%" height={14} />
            <Skeleton width="55%" height={10} />
          </View>
        </View>
        <Skeleton width={130} height={36} radius={8} style={styles.figure} />
        <Skeleton height={6} />
        <Skeleton width="70%" />
      </HeroCard>
      <Card style={styles.timeline}>
        {STEP_LABEL_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <Skeleton width={20} height={20} />
            <View style={styles.fill}>
              <Skeleton width={width} />
            </View>
            <Skeleton width={84} height={10} />
          </View>
        ))}
      </Card>
      <SkeletonSection />
    </>
  );
}

const styles = StyleSheet.create({
  status: { gap: 14 },
  figure: { marginTop: 12 },
  timeline: { gap: 17, paddingVertical: 20 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  fill: { flex: 1, gap: 10 },
});
