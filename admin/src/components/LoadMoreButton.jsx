import { getErrorMessage } from '../services/errors';
import Button from './Button';
import ErrorMessage from './ErrorMessage';

/** @param {{query: object}} props `query` is the result of `usePagedQuery`. */
export default function LoadMoreButton({ query }) {
  if (!query.hasNextPage) return null;
  return (
    <div className="flex flex-col items-center gap-2 border-t border-border p-3">
      {query.isFetchNextPageError && <ErrorMessage>{getErrorMessage(query.error)}</ErrorMessage>}
      <Button variant="secondary" isLoading={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
        Load more
      </Button>
    </div>
  );
}
