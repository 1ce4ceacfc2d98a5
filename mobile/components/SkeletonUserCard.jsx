import { StyleSheet } from 'react-native';

import Card from './Card';
import Skeleton from './Skeleton';
import SkeletonRow from './SkeletonRow';

/** @param {{hasButton?: boolean}} props Without a button, the card ends in a second line of text. */
export default function SkeletonUserCard({ hasButton = false }) {
  return (
    <Card style={styles.card}>
      <SkeletonRow />
      <Skeleton width={hasButton ? '45%' : '92%'} style={styles.line} />
      {hasButton ? <Skeleton height={44} /> : <Skeleton width="64%" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2 },
  line: { marginBottom: 12 },
});
