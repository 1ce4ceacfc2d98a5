import ChipRow from '../../components/ChipRow';
import Skeleton from '../../components/Skeleton';
import VisitorCardSkeleton from './VisitorCardSkeleton';

const CHIP_WIDTHS = [66, 110, 96];

export default function VisitorsSkeleton() {
  return (
    <>
      <Skeleton height={72} />
      <ChipRow>
        {CHIP_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={36} radius={18} />
        ))}
      </ChipRow>
      <VisitorCardSkeleton />
      <VisitorCardSkeleton />
      <VisitorCardSkeleton />
    </>
  );
}
