import SkeletonBlock from './SkeletonBlock';

/** The placeholder of an avatar beside a name and a caption. */
export default function PersonSkeleton() {
  return (
    <div className="flex items-center gap-3">
      <SkeletonBlock className="size-10 rounded-full" />
      <div className="space-y-2">
        <SkeletonBlock className="h-3 w-32 rounded-full" />
        <SkeletonBlock className="h-2.5 w-20 rounded-full" />
      </div>
    </div>
  );
}
