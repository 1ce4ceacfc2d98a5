import SkeletonBlock from './SkeletonBlock';

/** The placeholder of a page's header, while its code loads. */
export default function PageSkeleton() {
  return (
    <div className="flex h-19 flex-col justify-center gap-2.5 border-b border-border bg-surface px-6">
      <SkeletonBlock className="h-5 w-48 rounded-full" />
      <SkeletonBlock className="h-2.5 w-56 rounded-full" />
    </div>
  );
}
