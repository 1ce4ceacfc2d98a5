import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useToast } from '../../context/OverlayContext';
import { getErrorMessage } from '../../services/errors';

/** Shows each failed mutation in a toast, unless it has `meta: {showErrorToast: false}`. */
export default function MutationErrorToasts() {
  const queryClient = useQueryClient();
  const showToast = useToast();

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ action, mutation }) => {
        if (action?.type === 'error' && mutation.meta?.showErrorToast !== false) {
          showToast(getErrorMessage(action.error), { tone: 'error' });
        }
      }),
    [queryClient, showToast],
  );

  return null;
}
