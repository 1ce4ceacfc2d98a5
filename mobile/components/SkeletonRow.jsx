import { StyleSheet, View } from 'react-native';

import Skeleton from './Skeleton';

export default function SkeletonRow() {
  return (
    <View style={styles.row}>
      <Skeleton width={48} height={48} radius={24} />
      <View style={styles.text}>
        <Skeleton width="55%" height={14} />
        <Skeleton width="80%" height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 10 },
});
