import Card from '../Card';
import PersonSkeleton from './PersonSkeleton';
import QueueDetailSkeleton from './QueueDetailSkeleton';

const ROW_COUNT = 6;

/** The placeholder of a queue's three columns. */
export default function QueueSkeleton() {
  return (
    <>
      <Card isFlush className="max-xl:max-h-72">
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <div key={index} className="border-b border-border p-4">
            <PersonSkeleton />
          </div>
        ))}
      </Card>
      <QueueDetailSkeleton />
    </>
  );
}
