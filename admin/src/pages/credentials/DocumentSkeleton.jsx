import SkeletonBlock from '../../components/skeletons/SkeletonBlock';

export default function DocumentSkeleton() {
  return <SkeletonBlock className="m-auto aspect-5/7 w-3/4 max-w-96 rounded" />;
}
