import clsx from 'clsx';
import Card from '../Card';
import DetailListSkeleton from './DetailListSkeleton';
import PersonSkeleton from './PersonSkeleton';
import SkeletonBlock from './SkeletonBlock';

/** The placeholder of a card with a title or a person, above `children` or a detail list. */
export default function CardSkeleton({ hasAvatar = false, className, children = <DetailListSkeleton /> }) {
  return (
    <Card className={clsx('flex flex-col gap-4', className)}>
      {hasAvatar ? <PersonSkeleton /> : <SkeletonBlock className="mt-1 h-3.5 w-28 rounded-full" />}
      {children}
    </Card>
  );
}
