import { addMonths, parseISO, subDays } from 'date-fns';
import { boolean, object, string } from 'yup';

import {
  createEndDateRule,
  createIntegerRule,
  createMessage,
  createMoneyRule,
  dateRule,
  getAmountMinor,
  getAmountText,
  longTextRule,
  shortTextRule,
} from '../../../components/form';
import { countDays, getToday, shiftDate, toCalendarDate } from '../../../utils/dates';
import { getLatestOffer } from '../terms';

/** @typedef {'new'|'counter'|'renew'|'rehire'} OfferKind */

export const MAX_QUANTITY = 9999;
const MAX_RENEWAL_BACKDATING_DAYS = 14;

export function hasQuantity(rateUnit) {
  return rateUnit === 'day' || rateUnit === 'hour';
}

export const offerSchema = object({
  jobId: string().nullable(),
  title: shortTextRule.required(createMessage('contracts.composer.titleRequired')),
  startDate: dateRule.required(createMessage('contracts.composer.dateRequired')),
  endDate: createEndDateRule('startDate').required(createMessage('contracts.composer.dateRequired')),
  rate: createMoneyRule().required(createMessage('contracts.composer.rateRequired')),
  currency: string(),
  rateUnit: string(),
  quantity: createIntegerRule(1, MAX_QUANTITY).when('rateUnit', {
    is: hasQuantity,
    then: (rule) => rule.required(createMessage('errors.offer_quantity_required')),
  }),
  employerCoversFee: boolean(),
  terms: longTextRule,
});

export const EMPTY_VALUES = {
  jobId: null,
  title: '',
  organizationId: null,
  partTime: false,
  startDate: null,
  endDate: null,
  rate: '',
  rateUnit: 'day',
  quantity: null,
  employerCoversFee: false,
  terms: '',
};

function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

export function getEarliestStartDate(isRenewal) {
  return shiftDate(getToday(), isRenewal ? -MAX_RENEWAL_BACKDATING_DAYS : 0);
}

/** Returns the last day of the one-month period that begins on `startDate`. */
export function getMonthEndDate(startDate) {
  return toCalendarDate(subDays(addMonths(parseISO(startDate), 1), 1));
}

/** Returns the inclusive day count for full-time work at a day rate. Other quantities must be typed. */
export function getDefaultQuantity({ rateUnit, partTime, startDate, endDate }) {
  const hasDates = Boolean(startDate && endDate) && startDate <= endDate;
  return rateUnit === 'day' && !partTime && hasDates ? countDays(startDate, endDate) : null;
}

function getPayValues({ rateMinor, currency, rateUnit, employerCoversFee }) {
  return { rate: getAmountText(rateMinor, currency), currency, rateUnit, employerCoversFee };
}

/** @param {import('../../../services/api/schema').OfferJob} job */
export function getJobValues(job, userId) {
  const startDate = getLaterDate(job.startDate, getToday());
  const monthEndDate = getMonthEndDate(startDate);
  const exceedsMonth = job.rateUnit === 'month' && (!job.endDate || job.endDate > monthEndDate);
  const dates = { startDate, endDate: exceedsMonth ? monthEndDate : job.endDate };
  return {
    jobId: job.id,
    authorRole: job.employerId === userId ? 'employer' : 'crew',
    title: job.title,
    partTime: job.partTime,
    quantity: getDefaultQuantity({ ...job, ...dates }),
    ...dates,
    ...getPayValues(job),
  };
}

/** Returns the period after `offer`: the next month, or the same number of days. */
function getRenewalDates(offer) {
  const startDate = getLaterDate(shiftDate(offer.endDate, 1), getEarliestStartDate(true));
  if (offer.rateUnit === 'month') return { startDate, endDate: getMonthEndDate(startDate) };
  return { startDate, endDate: shiftDate(startDate, countDays(offer.startDate, offer.endDate) - 1) };
}

/**
 * @param {import('../../../services/api/schema').ContractDetail} contract
 * @param {OfferKind} kind
 */
export function getContractValues(contract, kind) {
  const offer = getLatestOffer(contract);
  const values = {
    authorRole: contract.viewerRole,
    title: contract.title,
    organizationId: contract.organization?.id ?? null,
    partTime: contract.partTime,
    terms: offer.terms,
    ...getPayValues(offer),
  };
  if (kind === 'rehire') return values;
  const { startDate, endDate } = kind === 'renew' ? getRenewalDates(offer) : offer;
  return { ...values, startDate, endDate, quantity: offer.quantity };
}

/** Converts form values to the fields that a quote, a proposal and a counter-offer share. */
export function buildOfferBody({ rate, ...values }) {
  return {
    ...values,
    rateMinor: getAmountMinor(rate, values.currency),
    quantity: hasQuantity(values.rateUnit) ? values.quantity : null,
  };
}

/** Returns the body of a quote request, or null while the dates or the pay are incomplete. */
export function buildQuoteBody({ title, terms, ...values }) {
  return offerSchema.omit(['title', 'terms']).isValidSync(values) ? buildOfferBody(values) : null;
}
