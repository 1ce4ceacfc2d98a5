import { useQuery } from '@tanstack/react-query';
import Card from '../../components/Card';
import DetailList from '../../components/DetailList';
import QueryState from '../../components/QueryState';
import QueueDetailSkeleton from '../../components/skeletons/QueueDetailSkeleton';
import { fetchDisputeCase } from '../../services/disputes';
import { formatCode, formatDateTime } from '../../utils/format';
import ChatCard from './ChatCard';
import ResolutionCard from './ResolutionCard';
import StatementsCard from './StatementsCard';
import TermsCard from './TermsCard';

const SCROLLING_COLUMN_CLASSES = 'flex min-h-0 flex-1 flex-col gap-4 xl:-m-2 xl:overflow-y-auto xl:p-2';

/** The middle and right columns for one queue item. */
export default function DisputeCase({ contract }) {
  const query = useQuery({
    queryKey: ['disputes', 'case', contract.id],
    queryFn: () => fetchDisputeCase(contract.id),
  });

  return (
    <QueryState query={query} skeleton={<QueueDetailSkeleton />}>
      {(dispute) => (
        <>
          <div className={SCROLLING_COLUMN_CLASSES}>
            <StatementsCard contract={contract} dispute={dispute} />
            <ChatCard contract={contract} />
          </div>
          <div className="flex min-h-0 flex-col gap-4">
            <div className={SCROLLING_COLUMN_CLASSES}>
              <TermsCard title={contract.title} offer={dispute.offer} />
              <Card title="Timeline" className="grow">
                <DetailList
                  rows={dispute.timeline.map(({ state, createdAt }) => [
                    formatCode(state),
                    formatDateTime(createdAt),
                  ])}
                />
              </Card>
            </div>
            <ResolutionCard contract={contract} dispute={dispute} />
          </div>
        </>
      )}
    </QueryState>
  );
}
