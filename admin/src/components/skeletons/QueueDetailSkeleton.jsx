import CardSkeleton from './CardSkeleton';
import SkeletonBlock from './SkeletonBlock';

/** The placeholder of a queue's middle and right columns: the evidence, its context and the decision. */
export default function QueueDetailSkeleton() {
  return (
    <>
      <CardSkeleton hasAvatar>
        <SkeletonBlock className="min-h-64 flex-1 rounded-xl opacity-50" />
      </CardSkeleton>
      <div className="flex flex-col gap-4">
        <CardSkeleton hasAvatar className="flex-1" />
        <CardSkeleton>
          <SkeletonBlock className="h-3 w-4/5 rounded-full" />
          <div className="grid grid-cols-2 gap-2">
            <SkeletonBlock className="h-11 rounded-xl" />
            <SkeletonBlock className="h-11 rounded-xl" />
          </div>
        </CardSkeleton>
      </div>
    </>
  );
}
