import clsx from 'clsx';
import Card from '../../components/Card';
import LoadMoreButton from '../../components/LoadMoreButton';
import QueryState from '../../components/QueryState';
import SkeletonBlock from '../../components/skeletons/SkeletonBlock';
import { fetchDisputeMessages } from '../../services/disputes';
import { usePagedQuery } from '../../services/usePagedQuery';
import { formatCode, formatDateTime } from '../../utils/format';

const SKELETON = (
  <div className="space-y-2.5 p-4">
    <SkeletonBlock className="h-13 w-3/5 rounded-2xl" />
    <SkeletonBlock className="ml-auto h-13 w-1/2 rounded-2xl" />
    <SkeletonBlock className="h-13 w-2/3 rounded-2xl" />
  </div>
);

function describeContractMessage(message, contract) {
  const event = message.kind === 'offer' ? `Offer v${message.offerVersion}` : formatCode(message.systemCode);
  return message.contractId === contract.id ? event : `${event} (another contract)`;
}

export default function ChatCard({ contract }) {
  const query = usePagedQuery({
    queryKey: ['disputes', 'messages', contract.id],
    fetchPage: (cursor) => fetchDisputeMessages(contract.id, { cursor, limit: 50 }),
    // Each request writes an audit entry, so the chat loads once per opening of the case.
    staleTime: 'static',
    gcTime: 0,
  });

  function renderMessage(message) {
    const sentAt = formatDateTime(message.sentAt);
    if (message.kind !== 'text') {
      return (
        <li key={message.id} className="text-center text-xs text-tertiary">
          <span className="font-semibold text-secondary">{describeContractMessage(message, contract)}</span> ·{' '}
          {sentAt}
        </li>
      );
    }
    const isFromCrew = message.senderId === contract.crew.id;
    return (
      <li
        key={message.id}
        className={clsx(
          'w-fit max-w-4/5 rounded-2xl px-3.5 py-2',
          isFromCrew ? 'ml-auto bg-primary-soft' : 'bg-surface-muted',
        )}
      >
        <p className="text-xs text-secondary">
          {(isFromCrew ? contract.crew : contract.employer).name} · {sentAt}
        </p>
        <p className="wrap-anywhere whitespace-pre-wrap">
          {message.removed ? <i>Message removed</i> : message.body}
        </p>
      </li>
    );
  }

  return (
    <Card isFlush title="Chat" className="flex min-h-72 flex-1 flex-col max-xl:max-h-120">
      {/* The reversed column starts scrolled to the newest message. */}
      <div tabIndex={0} className="flex flex-1 flex-col-reverse overflow-y-auto border-t border-border">
        <QueryState query={query} skeleton={SKELETON}>
          {(messages) => (
            <>
              <ol aria-label="Chat" className="mb-auto space-y-2.5 p-4">
                {messages.toReversed().map(renderMessage)}
              </ol>
              <LoadMoreButton query={query} />
            </>
          )}
        </QueryState>
      </div>
    </Card>
  );
}
