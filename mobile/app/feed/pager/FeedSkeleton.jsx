import Skeleton from '../../../components/Skeleton';
import SkeletonGroup from '../../../components/SkeletonGroup';
import SkeletonRow from '../../../components/SkeletonRow';
import { createStyles } from '../../../context/ThemeContext';

export default function FeedSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.page}>
      <Skeleton width={136} height={24} />
      <SkeletonRow />
      <Skeleton />
      <Skeleton width="92%" />
      <Skeleton width="60%" />
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  page: { flex: 1, justifyContent: 'flex-end', gap: 12, padding: spacing.gutter, paddingBottom: 64 },
}));
