import { StyleSheet, View } from 'react-native';

import Skeleton from '../../components/Skeleton';

export default function ChatSkeleton() {
  return (
    <View style={styles.bubbles}>
      <Skeleton width="70%" height={62} radius={18} />
      <Skeleton width="50%" height={40} radius={18} style={styles.own} />
      <Skeleton width="60%" height={40} radius={18} />
      <Skeleton width="72%" height={62} radius={18} style={styles.own} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: { gap: 16, padding: 16 },
  own: { alignSelf: 'flex-end' },
});
