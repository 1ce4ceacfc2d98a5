import { StyleSheet, View } from 'react-native';

import Card from './Card';
import Divider from './Divider';
import Skeleton from './Skeleton';

/** @param {{footerHeight?: number}} props Adds a row of this height under a divider. */
export default function SkeletonCard({ footerHeight }) {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Skeleton width={52} height={52} radius={10} />
        <View style={styles.title}>
          <Skeleton width="76%" height={14} />
          <Skeleton width="86%" height={10} />
        </View>
        <View style={styles.value}>
          <Skeleton width={52} height={20} radius={8} />
          <Skeleton width={40} height={10} />
        </View>
      </View>
      <View style={styles.row}>
        <Skeleton width={88} />
        <Skeleton width={112} />
      </View>
      <View style={styles.pills}>
        <Skeleton width={100} height={24} />
        <Skeleton width={80} height={24} />
      </View>
      {footerHeight ? (
        <>
          <Divider />
          <Skeleton width="55%" height={footerHeight} />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 13, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1, gap: 10 },
  value: { alignItems: 'flex-end', gap: 8 },
  pills: { flexDirection: 'row', gap: 6 },
});
