import { StyleSheet } from 'react-native';

import Skeleton from '../../components/Skeleton';
import SkeletonRowCard from '../../components/SkeletonRowCard';

export default function CredentialListSkeleton() {
  return (
    <>
      <Skeleton width="30%" height={16} style={styles.heading} />
      <SkeletonRowCard tile rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 2 },
});
