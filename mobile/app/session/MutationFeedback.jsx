import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { useToast } from '../../context/OverlayContext';
import { getErrorMessage } from '../../services/errors';

/**
 * Shows each failed mutation in a toast, unless it has `meta: {showErrorToast: false}`, and plays the
 * success haptic for each successful one that has `meta: {playHaptic: true}`.
 */
export default function MutationFeedback() {
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();
  const showToast = useToast();

  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ action, mutation }) => {
        if (action?.type === 'success' && mutation.meta?.playHaptic) haptics.playSuccess();
        if (action?.type === 'error' && mutation.meta?.showErrorToast !== false) {
          showToast(getErrorMessage(action.error), { tone: 'error' });
        }
      }),
    [haptics, queryClient, showToast],
  );

  return null;
}
