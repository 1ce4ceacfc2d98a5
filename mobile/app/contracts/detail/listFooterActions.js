import { getToday } from '../../../utils/dates';
import { getLatestTransfer, hasOwnStatement } from './status';

const FINAL_STATES = ['completed', 'refunded', 'declined', 'cancelled'];
const BLOCKED_RELEASE_STATUSES = ['awaiting_bank_details', 'failed'];

/** Returns whether the viewer's payout has no account to go to, or was refused by the bank. */
function needsBankDetails(contract) {
  const isPayee = contract.state === 'completed' && contract.viewerRole === 'crew';
  return isPayee && BLOCKED_RELEASE_STATUSES.includes(getLatestTransfer(contract).status);
}

/** Returns whether the viewer is an employer who has lost the crew member before the end of the work. */
function needsReplacement({ viewerRole, endDate, state, cancelReason, dispute }) {
  const isCrewLost = cancelReason === 'by_crew' || (dispute !== null && state !== 'completed');
  return viewerRole === 'employer' && isCrewLost && endDate >= getToday();
}

/**
 * Returns the server's `allowedActions` or, in a state without transitions, the viewer's next step.
 *
 * @param {import('../../../services/api/schema').ContractDetail} contract
 */
export function listFooterActions(contract) {
  if (contract.state === 'disputed' && !hasOwnStatement(contract)) return ['reply'];
  if (needsBankDetails(contract)) return ['editPayoutAccount'];
  if (needsReplacement(contract)) return ['replace'];
  if (FINAL_STATES.includes(contract.state)) return ['rehire'];
  return contract.allowedActions;
}
