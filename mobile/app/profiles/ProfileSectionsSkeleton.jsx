import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import PillRow from '../../components/PillRow';
import Skeleton from '../../components/Skeleton';
import SkeletonRow from '../../components/SkeletonRow';

const PILL_WIDTHS = [96, 72, 68, 112, 148];
const BADGE_COUNT = 4;

/** The loading form of the credentials, badges and reviews cards. */
export default function ProfileSectionsSkeleton() {
  return (
    <>
      <Card style={styles.card}>
        <Skeleton width="50%" height={16} />
        <PillRow>
          {PILL_WIDTHS.map((width) => (
            <Skeleton key={width} width={width} height={24} />
          ))}
        </PillRow>
      </Card>
      <Card style={styles.card}>
        <Skeleton width="25%" height={16} />
        <View style={styles.badges}>
          {Array.from({ length: BADGE_COUNT }, (_, index) => (
            <Skeleton key={index} width={52} height={52} radius={26} />
          ))}
        </View>
      </Card>
      <Card>
        <Skeleton width="25%" height={16} />
        <SkeletonRow />
        <Skeleton width="85%" />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  badges: { flexDirection: 'row', justifyContent: 'space-around' },
});
