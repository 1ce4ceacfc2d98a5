import { getToday } from '../../../utils/dates';
import { isOfferOpen } from '../terms';

/** @typedef {import('../../../services/api/schema').ContractDetail} ContractDetail */

const FINAL_STATES = ['completed', 'refunded', 'declined', 'cancelled'];

/** Returns the newest hold, release or refund, if there is one. */
export function getLatestTransfer(contract) {
  return contract.transactions.findLast(({ kind }) => kind !== 'fee');
}

export function hasOwnStatement({ dispute, otherParty }) {
  return dispute.statements.some(({ authorId }) => authorId !== otherParty.id);
}

/**
 * Returns the key under `contracts.status` that describes both the state and the money of `contract`.
 *
 * @param {ContractDetail} contract
 */
export function getStatusKey(contract) {
  const transfer = getLatestTransfer(contract);
  if (isOfferOpen(contract))
    return contract.awaitedActor === contract.viewerRole ? 'offerReceived' : 'offerSent';
  switch (contract.state) {
    case 'accepted':
      return transfer ? `hold.${transfer.status}` : 'accepted';
    case 'disputed':
      return hasOwnStatement(contract) ? 'disputed' : 'disputeUnanswered';
    case 'completed':
    case 'refunded':
      return `${transfer.kind}.${transfer.status}`;
    case 'cancelled':
      return transfer?.kind === 'refund' ? `refund.${transfer.status}` : `cancelled.${contract.cancelReason}`;
    default:
      return contract.state;
  }
}

/**
 * Returns the period that the countdown covers, or null. A pending hold postpones the funding deadline.
 *
 * @param {ContractDetail} contract
 */
export function getCountdownPeriod(contract) {
  const transfer = getLatestTransfer(contract);
  if (!contract.deadlineAt) return null;
  if (transfer?.status === 'awaiting_transfer')
    return { startAt: transfer.createdAt, endAt: transfer.expiresAt };
  if (transfer?.state === 'pending') return null;
  return { startAt: contract.stateChangedAt, endAt: contract.deadlineAt };
}

/** Returns whether the viewer is an employer who has lost the crew member before the end of the work. */
function needsReplacement({ viewerRole, endDate, state, cancelReason, dispute }) {
  const isCrewLost = cancelReason === 'by_crew' || (dispute !== null && state !== 'completed');
  return viewerRole === 'employer' && isCrewLost && endDate >= getToday();
}

/**
 * Returns the server's `allowedActions`, plus the footer buttons that are not transitions.
 *
 * @param {ContractDetail} contract
 */
export function listFooterActions(contract) {
  if (contract.state === 'disputed' && !hasOwnStatement(contract)) return ['reply'];
  if (needsReplacement(contract)) return ['replace'];
  if (FINAL_STATES.includes(contract.state)) return ['rehire'];
  return contract.allowedActions;
}
