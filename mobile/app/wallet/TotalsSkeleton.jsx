import { StyleSheet, View } from 'react-native';

import Skeleton from '../../components/Skeleton';

const COLUMN_KEYS = ['paid', 'held'];

export default function TotalsSkeleton() {
  return (
    <View style={styles.row}>
      {COLUMN_KEYS.map((key) => (
        <View key={key} style={styles.column}>
          <Skeleton width="45%" />
          <Skeleton width="70%" height={30} radius={8} />
          <Skeleton width="60%" />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 32 },
  column: { flex: 1, gap: 8, paddingVertical: 7 },
});
