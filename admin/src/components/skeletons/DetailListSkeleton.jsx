import SkeletonBlock from './SkeletonBlock';

export default function DetailListSkeleton({ rowCount = 4 }) {
  return (
    <div className="space-y-1.5">
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className="flex h-5 items-center justify-between">
          <SkeletonBlock className="h-3 w-2/5 rounded-full" />
          <SkeletonBlock className="h-3 w-1/5 rounded-full" />
        </div>
      ))}
    </div>
  );
}
