import { StyleSheet, View } from 'react-native';

import Skeleton from '../../components/Skeleton';
import HeroBand from './HeroBand';

const STAT_COUNT = 3;

export default function ProfileHeroSkeleton() {
  return (
    <HeroBand>
      <View style={styles.identity}>
        <Skeleton width={80} height={80} radius={40} />
        <View style={styles.text}>
          <Skeleton width="65%" height={22} />
          <Skeleton width="85%" />
          <Skeleton width="45%" height={24} />
        </View>
      </View>
      <View style={styles.stats}>
        {Array.from({ length: STAT_COUNT }, (_, index) => (
          <View key={index} style={styles.stat}>
            <Skeleton width={44} height={22} />
            <Skeleton width={72} />
          </View>
        ))}
      </View>
    </HeroBand>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  text: { flex: 1, gap: 12 },
  stats: { flexDirection: 'row' },
  stat: { flex: 1, alignItems: 'center', gap: 8 },
});
