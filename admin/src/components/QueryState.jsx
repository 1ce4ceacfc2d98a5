import { CloudAlert, RotateCw } from 'lucide-react';
import { getErrorMessage } from '../services/errors';
import Button from './Button';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

/**
 * Renders the loading, error or empty state of `query`, and otherwise `children(query.data)`.
 *
 * @param {{query: object, empty?: {icon?: Function, title: string, message: string}, children: Function}} props
 */
export default function QueryState({ query, empty, children }) {
  if (query.isPending) return <LoadingState />;

  if (query.isLoadingError) {
    return (
      <div role="alert">
        <EmptyState icon={CloudAlert} title="Could not load this" message={getErrorMessage(query.error)}>
          <Button icon={RotateCw} onClick={() => query.refetch()}>
            Try again
          </Button>
        </EmptyState>
      </div>
    );
  }

  if (empty && query.data.length === 0) return <EmptyState {...empty} />;
  return children(query.data);
}
