import i18n from '../../locales';
import { formatDateRange } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { getFirstName } from '../../utils/names';

/** @param {import('../../services/api/schema').ContractDetail} contract */
export function getLatestOffer(contract) {
  return contract.offers.at(-1);
}

export function isOfferOpen({ state }) {
  return state === 'proposed' || state === 'countered';
}

/** Returns the offer that an open counter-offer replaced. */
export function getCounteredOffer(contract) {
  return isOfferOpen(contract) ? contract.offers.at(-2) : undefined;
}

/** Formats as "5 days". */
export function formatQuantity({ quantity, rateUnit }) {
  return i18n.t(`contracts.quantity.${rateUnit}`, { count: quantity });
}

/** Formats as "5 days × €200", or as "Fixed price". */
export function formatPayCalculation(terms) {
  if (terms.rateUnit === 'fixed') return formatQuantity(terms);
  return `${formatQuantity(terms)} × ${formatMoney(terms.rateMinor, terms.currency)}`;
}

/**
 * @param {import('../../services/api/schema').Overlap} overlap
 * @param {{viewerRole: 'employer'|'crew', name: string}} parties `name` is that of the other party.
 */
export function formatOverlap(overlap, { viewerRole, name }) {
  const dates = formatDateRange(overlap.startDate, overlap.endDate);
  return i18n.t(`contracts.overlap.${viewerRole}`, { name, dates, title: overlap.title });
}

/** Formats as "Offer v2 · from Tom" or "Offer v1 · from you". */
export function formatOfferHeading(contract, { version, authorId }) {
  const { id, name } = contract.otherParty;
  const key = authorId === id ? 'contracts.offer.heading' : 'contracts.offer.ownHeading';
  return i18n.t(key, { version, name: getFirstName(name) });
}
