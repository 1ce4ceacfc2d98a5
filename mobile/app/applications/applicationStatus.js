import { isJobOpen } from '../jobs/jobRules';

/** The `Pill` props of each status. */
export const APPLICATION_STATUSES = {
  applied: { tone: 'neutral', icon: 'paper-plane' },
  viewed: { tone: 'primary', icon: 'eye' },
  offered: { tone: 'warning', icon: 'document-text' },
  hired: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'danger', icon: 'close-circle' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo' },
  unavailable: { tone: 'neutral', icon: 'remove-circle' },
};

/**
 * Combines an application's state, its contract and its job into the one status that users see.
 *
 * @param {import('../../services/api/schema').ApplicationSummary} application
 * @param {import('../../services/api/schema').JobSummary} job
 * @returns {keyof typeof APPLICATION_STATUSES}
 */
export function getApplicationStatus({ state, hired, contractId, viewedAt }, job) {
  if (hired) return 'hired';
  if (contractId) return 'offered';
  if (state === 'declined' || state === 'withdrawn') return state;
  if (!isJobOpen(job)) return 'unavailable';
  return viewedAt ? 'viewed' : 'applied';
}
