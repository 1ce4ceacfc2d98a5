import { StyleSheet, View } from 'react-native';

import Skeleton from '../../components/Skeleton';

/** The loading form of a wallet entry or a transaction. */
export default function AmountRowSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton width={40} height={40} radius={10} />
      <View style={styles.text}>
        <Skeleton width="62%" />
        <Skeleton width="74%" height={10} />
      </View>
      <View style={styles.amount}>
        <Skeleton width={64} />
        <Skeleton width={52} height={10} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 9 },
  amount: { alignItems: 'flex-end', gap: 9 },
});
