import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Skeleton from '../../components/Skeleton';
import SkeletonSection from '../../components/SkeletonSection';
import { useBadgeColumnCount } from './useBadgeColumnCount';

function DiscCard({ discCount, discSize }) {
  return (
    <Card style={styles.card}>
      <Skeleton width="40%" height={16} />
      <View style={styles.discs}>
        {Array.from({ length: discCount }, (_value, index) => (
          <View key={index} style={styles.disc}>
            <Skeleton width={discSize} height={discSize} radius={discSize / 2} />
            <Skeleton width={discSize - 6} height={10} />
          </View>
        ))}
      </View>
    </Card>
  );
}

/** The streak, badge, unlock and referral cards while they load. */
export default function RewardsSkeleton() {
  const badgeCount = useBadgeColumnCount();
  return (
    <>
      <DiscCard discCount={7} discSize={32} />
      <DiscCard discCount={badgeCount} discSize={52} />
      <SkeletonSection />
      <Card style={styles.card}>
        <Skeleton width="55%" height={16} />
        <Skeleton width="80%" height={10} />
        <Skeleton height={44} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 13 },
  discs: { flexDirection: 'row', justifyContent: 'space-between' },
  disc: { alignItems: 'center', gap: 8 },
});
