import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Skeleton from '../../components/Skeleton';
import SkeletonRow from '../../components/SkeletonRow';

export default function CredentialListSkeleton() {
  return (
    <>
      <Skeleton width="30%" height={16} style={styles.heading} />
      <Card divided>
        <SkeletonRow tile />
        <SkeletonRow tile />
        <SkeletonRow tile />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 2 },
});
