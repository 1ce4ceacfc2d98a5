import { useMutation } from '@tanstack/react-query';
import toast from 'react-hot-toast';
import { getErrorMessage, isStaleItemError } from '../services/errors';
import Button from './Button';
import Dialog from './Dialog';
import ErrorMessage from './ErrorMessage';

/**
 * A dialog whose children are the fields of one request.
 *
 * @param {object} props
 * @param {() => Promise<unknown>} props.onConfirm On failure the dialog stays open and shows the error.
 */
export default function FormDialog({
  title,
  confirmLabel,
  confirmVariant,
  canConfirm = true,
  successMessage,
  onConfirm,
  onClose,
  children,
}) {
  const mutation = useMutation({
    mutationFn: onConfirm,
    onSuccess: () => {
      toast.success(successMessage);
      onClose();
    },
    onError: (error) => {
      // The refetch removes a stale item together with its dialog, so the message must outlive both.
      if (!isStaleItemError(error)) return;
      toast.error(getErrorMessage(error));
      onClose();
    },
  });

  function handleSubmit(event) {
    event.preventDefault();
    mutation.mutate();
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <form onSubmit={handleSubmit} className="space-y-4">
        {children}
        <ErrorMessage>{mutation.error && getErrorMessage(mutation.error)}</ErrorMessage>
        <div className="flex justify-end gap-2">
          <Button variant="outline" onClick={onClose}>
            Cancel
          </Button>
          <Button
            type="submit"
            variant={confirmVariant}
            disabled={!canConfirm}
            isLoading={mutation.isPending}
          >
            {confirmLabel}
          </Button>
        </div>
      </form>
    </Dialog>
  );
}
