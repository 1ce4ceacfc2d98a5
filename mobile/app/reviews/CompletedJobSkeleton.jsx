import { StyleSheet, View } from 'react-native';

import Skeleton from '../../components/Skeleton';

export default function CompletedJobSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton width={48} height={48} radius={10} />
      <View style={styles.text}>
        <Skeleton width="48%" />
        <Skeleton width="56%" height={10} />
        <Skeleton width="36%" height={10} />
      </View>
      <Skeleton width={18} height={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 15 },
  text: { flex: 1, gap: 8 },
});
