import { differenceInSeconds, parseISO } from 'date-fns';

import i18n from '../../../locales';
import { countDays, formatCountdown, getToday } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { isOfferOpen } from '../terms';

/** @typedef {import('../../../services/api/schema').ContractDetail} ContractDetail */

const STATUSES_AFTER_RETURN = { release: 'awaiting_bank_details', refund: 'pending' };

/** Returns the newest hold, release or refund, if there is one. */
export function getLatestTransfer(contract) {
  return contract.transactions.findLast(({ kind }) => kind !== 'fee');
}

export function hasOwnStatement({ dispute, otherParty }) {
  return dispute.statements.some(({ authorId }) => authorId !== otherParty.id);
}

/** A returned release stays `returned` until it has new bank details, and a returned refund until it is paid. */
function getSettlementStatusKey(contract) {
  const { kind, status } = getLatestTransfer(contract);
  const wasReturned = contract.transactions.some(({ failureReason }) => failureReason === 'returned');
  return wasReturned && status === STATUSES_AFTER_RETURN[kind] ? `${kind}.returned` : `${kind}.${status}`;
}

/**
 * Returns the key under `contracts.status` for the state and the latest transfer of `contract`.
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
    case 'in_progress':
      return getToday() > contract.endDate ? 'ended' : 'in_progress';
    case 'disputed':
      return hasOwnStatement(contract) ? 'disputed' : 'disputeUnanswered';
    case 'completed':
    case 'refunded':
      return getSettlementStatusKey(contract);
    case 'cancelled':
      return transfer?.kind === 'refund'
        ? getSettlementStatusKey(contract)
        : `cancelled.${contract.cancelReason}`;
    default:
      return contract.state;
  }
}

/**
 * Returns the period that ends at the next deadline, or null. A pending hold postpones the funding deadline.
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

function getWorkDayFigure({ startDate, endDate }) {
  const dayCount = countDays(startDate, endDate);
  // The contract starts in its own time zone, where the date can be ahead of the device's.
  const dayNumber = Math.max(countDays(startDate, getToday()), 1);
  return {
    text: i18n.t('contracts.detail.workDay', { dayNumber, dayCount }),
    progress: dayNumber / dayCount,
  };
}

function getCountdownFigure({ startAt, endAt }, now) {
  const elapsedSeconds = differenceInSeconds(now, parseISO(startAt));
  const totalSeconds = Math.max(differenceInSeconds(parseISO(endAt), parseISO(startAt)), 1);
  return {
    text: formatCountdown(endAt, now),
    progress: Math.min(Math.max(elapsedSeconds / totalSeconds, 0), 1),
  };
}

/**
 * Returns the large value of the status card: the day of the work, a countdown or a transfer's amount.
 *
 * @param {ContractDetail} contract
 * @param {Date} now
 * @returns {{text: string, progress?: number} | null}
 */
export function getStatusFigure(contract, now) {
  const statusKey = getStatusKey(contract);
  const period = getCountdownPeriod(contract);
  const transfer = getLatestTransfer(contract);
  if (statusKey === 'in_progress') return getWorkDayFigure(contract);
  if (period) return getCountdownFigure(period, now);
  if (transfer && statusKey.startsWith(transfer.kind)) {
    return { text: formatMoney(transfer.amountMinor, transfer.currency) };
  }
  return null;
}
