import Card from '../../components/Card';
import CardSkeleton from '../../components/skeletons/CardSkeleton';
import PersonSkeleton from '../../components/skeletons/PersonSkeleton';
import SkeletonBlock from '../../components/skeletons/SkeletonBlock';

const STAT_CARD_COUNT = 3;

export default function DashboardSkeleton() {
  return (
    <>
      <SkeletonBlock className="h-11 rounded-xl" />
      <div className="grid gap-4 lg:grid-cols-3">
        {Array.from({ length: STAT_CARD_COUNT }, (_, index) => (
          <Card key={index} className="flex h-21.5 items-center">
            <PersonSkeleton />
          </Card>
        ))}
        <CardSkeleton className="lg:col-span-2">
          <SkeletonBlock className="h-65 rounded-xl opacity-50" />
        </CardSkeleton>
        <CardSkeleton />
        <CardSkeleton className="lg:col-span-2" />
        <CardSkeleton>
          <SkeletonBlock className="h-53 rounded-xl opacity-50" />
        </CardSkeleton>
      </div>
    </>
  );
}
