import Card from './Card';
import SkeletonRow from './SkeletonRow';

/**
 * The loading form of a divided `Card`.
 *
 * @param {{rowCount?: number, tile?: boolean}} props `tile` goes to each `SkeletonRow`.
 */
export default function SkeletonRowCard({ rowCount = 1, tile = false }) {
  return (
    <Card divided>
      {Array.from({ length: rowCount }, (_, index) => (
        <SkeletonRow key={index} tile={tile} />
      ))}
    </Card>
  );
}
