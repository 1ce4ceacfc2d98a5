import { CloudAlert, RotateCw } from 'lucide-react';
import { getErrorMessage } from '../services/errors';
import Button from './Button';
import EmptyState from './EmptyState';

/**
 * Renders the loading, error or empty state of `query`, and otherwise `children(query.data)`.
 *
 * @param {object} props
 * @param {import('react').ReactNode} props.skeleton A placeholder with the layout of the loaded content.
 * @param {{icon?: Function, title: string, message: string}} [props.empty]
 */
export default function QueryState({ query, skeleton, empty, children }) {
  if (query.isPending) {
    return (
      <>
        <span role="status" aria-label="Loading" className="sr-only" />
        {skeleton}
      </>
    );
  }

  if (query.isLoadingError) {
    return (
      <div role="alert" className="m-auto">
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
