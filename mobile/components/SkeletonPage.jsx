import Skeleton from './Skeleton';
import SkeletonSection from './SkeletonSection';

/** The loading form of a page that starts with a picture or a hero card. */
export default function SkeletonPage() {
  return (
    <>
      <Skeleton height={150} />
      <SkeletonSection />
      <SkeletonSection />
    </>
  );
}
