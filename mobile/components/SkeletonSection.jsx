import { StyleSheet } from 'react-native';

import Card from './Card';
import Skeleton from './Skeleton';
import SkeletonRow from './SkeletonRow';

/** The loading form of a card with a heading and rows. */
export default function SkeletonSection() {
  return (
    <Card style={styles.card}>
      <Skeleton width="40%" height={16} style={styles.heading} />
      <SkeletonRow tile />
      <SkeletonRow tile />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 4 },
  heading: { marginBottom: 6 },
});
