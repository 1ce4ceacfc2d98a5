import { StyleSheet, View } from 'react-native';

import Skeleton from '../../components/Skeleton';

export default function ConversationSkeleton() {
  return (
    <View style={styles.row}>
      <Skeleton width={52} height={52} radius={26} />
      <View style={styles.content}>
        <View style={styles.line}>
          <Skeleton width="48%" height={14} />
          <Skeleton width={32} height={10} />
        </View>
        <Skeleton width="76%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 13 },
  content: { flex: 1, gap: 10, paddingTop: 5 },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
