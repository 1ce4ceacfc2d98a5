import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import Divider from '../../components/Divider';
import Skeleton from '../../components/Skeleton';

/** @param {{width: number}} props */
export default function CrewCardSkeleton({ width }) {
  return (
    <Card style={[styles.card, { width }]}>
      <Skeleton width={72} height={72} radius={36} />
      <Skeleton width="70%" height={14} />
      <Skeleton width="84%" height={11} />
      <Skeleton width="56%" height={11} />
      <Divider />
      <View style={styles.footer}>
        <Skeleton width={56} />
        <Skeleton width={58} height={24} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 10, padding: 10, paddingTop: 25 },
  footer: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
