import { StyleSheet, View } from 'react-native';

import Skeleton from '../../components/Skeleton';

export default function XpSummarySkeleton() {
  return (
    <>
      <View style={styles.total}>
        <Skeleton width={60} height={60} radius={30} />
        <View style={styles.text}>
          <Skeleton width={132} height={28} />
          <Skeleton width={176} />
        </View>
      </View>
      <Skeleton height={8} style={styles.bar} />
    </>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { gap: 10 },
  bar: { marginBottom: 22 },
});
