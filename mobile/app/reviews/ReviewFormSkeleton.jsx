import { StyleSheet, View } from 'react-native';

import Skeleton from '../../components/Skeleton';

export default function ReviewFormSkeleton() {
  return (
    <View style={styles.form}>
      <Skeleton width={80} height={80} radius={40} />
      <Skeleton width={120} height={24} />
      <Skeleton width={240} height={50} />
      <Skeleton width={200} />
      <Skeleton width={248} height={40} radius={20} style={styles.stars} />
      <Skeleton height={112} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { alignItems: 'center', gap: 14, marginTop: 12 },
  stars: { marginTop: 12, marginBottom: 60 },
});
