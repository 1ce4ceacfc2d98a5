import { useMutation } from '@tanstack/react-query';
import { RefreshCw } from 'lucide-react';
import toast from 'react-hot-toast';
import Button from '../../components/Button';
import { refreshDashboard } from '../../services/dashboard';
import { getErrorMessage } from '../../services/errors';
import { formatDateTime } from '../../utils/format';

/** Shows when the dashboard's figures were calculated, and recalculates them. */
export default function RefreshControl({ calculatedAt }) {
  const mutation = useMutation({
    mutationFn: refreshDashboard,
    onError: (error) => toast.error(getErrorMessage(error)),
  });

  return (
    <div className="flex items-center gap-3">
      <span className="text-meta text-secondary">Updated {formatDateTime(calculatedAt)}</span>
      <Button
        variant="outline"
        icon={RefreshCw}
        isLoading={mutation.isPending}
        onClick={() => mutation.mutate()}
      >
        Refresh
      </Button>
    </div>
  );
}
