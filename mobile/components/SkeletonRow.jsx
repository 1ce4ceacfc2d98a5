import { StyleSheet, View } from 'react-native';

import Skeleton from './Skeleton';

/** @param {{tile?: boolean}} props `tile` replaces the round avatar with an icon tile. */
export default function SkeletonRow({ tile = false }) {
  return (
    <View style={styles.row}>
      {tile ? (
        <Skeleton width={40} height={40} radius={10} />
      ) : (
        <Skeleton width={48} height={48} radius={24} />
      )}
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
