import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import PillRow from '../../../components/PillRow';
import Skeleton from '../../../components/Skeleton';
import SkeletonGroup from '../../../components/SkeletonGroup';
import SkeletonRowCard from '../../../components/SkeletonRowCard';
import JobDetailLayout from './JobDetailLayout';

export default function JobDetailSkeleton() {
  const summary = (
    <>
      <Skeleton width="62%" height={26} />
      <Skeleton width="74%" height={14} />
      <Skeleton width="56%" height={18} />
      <PillRow>
        <Skeleton width={100} height={24} />
        <Skeleton width={80} height={24} />
      </PillRow>
    </>
  );
  const payColumn = (
    <View style={styles.payColumn}>
      <Skeleton width="50%" height={10} />
      <Skeleton width={64} height={24} radius={8} />
      <Skeleton width="70%" />
    </View>
  );

  return (
    <SkeletonGroup style={styles.screen}>
      <JobDetailLayout hero={<Skeleton height="100%" radius={0} />} summary={summary}>
        <Card style={styles.pay}>
          {payColumn}
          <Divider vertical />
          {payColumn}
        </Card>
        <Card style={styles.requirements}>
          <Skeleton width="36%" height={16} />
          <Skeleton width="58%" height={14} />
          <Skeleton width="46%" height={14} />
          <Skeleton width="52%" height={14} />
        </Card>
        <SkeletonRowCard />
      </JobDetailLayout>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  pay: { flexDirection: 'row', gap: 14 },
  payColumn: { flex: 1, gap: 7 },
  requirements: { gap: 16 },
});
