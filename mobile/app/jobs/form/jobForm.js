import { object, string } from 'yup';

import {
  createEndDateRule,
  createIntegerRule,
  createLocationInput,
  createMessage,
  createMoneyRule,
  dateRule,
  getAmountMinor,
  getAmountText,
  locationRule,
  longTextRule,
  shortTextRule,
  tagsRule,
  timeRule,
} from '../../../components/form';
import { trimSeconds } from '../jobRules';

export const MAX_POSITIONS = 99;
export const MAX_MIN_EXPERIENCE = 50;

const DEFAULT_CURRENCY = 'EUR';
const COUNTRY_CURRENCIES = {
  Australia: 'AUD',
  Bahamas: 'USD',
  Canada: 'CAD',
  Japan: 'JPY',
  'New Zealand': 'NZD',
  'South Africa': 'ZAR',
  'United Arab Emirates': 'AED',
  'United Kingdom': 'GBP',
  'United States': 'USD',
};

export const jobSchema = object({
  title: shortTextRule.required(createMessage('jobs.form.titleRequired')),
  roleTags: tagsRule.min(1, createMessage('jobs.form.rolesRequired')),
  licenseTags: tagsRule,
  location: locationRule.required(createMessage('jobs.form.locationRequired')),
  startDate: dateRule.required(createMessage('jobs.form.startRequired')),
  endDate: createEndDateRule('startDate'),
  startTime: timeRule,
  rate: createMoneyRule().required(createMessage('jobs.form.rateRequired')),
  currency: string(),
  positions: createIntegerRule(1, MAX_POSITIONS).required(),
  minExperience: createIntegerRule(0, MAX_MIN_EXPERIENCE).required(),
  description: longTextRule,
});

/** @param {import('../../../services/api/schema').LocationSummary} viewerPort */
export function createBlankValues(viewerPort) {
  return {
    title: '',
    type: 'temp',
    roleTags: [],
    licenseTags: [],
    location: viewerPort.portCode ? createLocationInput(viewerPort) : null,
    startDate: null,
    endDate: null,
    startTime: '',
    rate: '',
    rateUnit: 'day',
    currency: COUNTRY_CURRENCIES[viewerPort.country] ?? DEFAULT_CURRENCY,
    positions: 1,
    employerCoversFee: false,
    organizationId: null,
    minExperience: 0,
    description: '',
  };
}

/** @param {import('../../../services/api/schema').JobDetail} job A job of the signed-in user. */
export function createJobValues(job) {
  return {
    title: job.title,
    type: job.type,
    roleTags: job.roleTags,
    licenseTags: job.licenseTags,
    location: createLocationInput(job.locationInput),
    startDate: job.startDate,
    endDate: job.endDate,
    startTime: trimSeconds(job.startTime ?? ''),
    rate: getAmountText(job.rateMinor, job.currency),
    rateUnit: job.rateUnit,
    currency: job.currency,
    positions: job.positions,
    employerCoversFee: job.employerCoversFee,
    organizationId: job.organization?.id ?? null,
    minExperience: job.minExperience,
    description: job.description,
  };
}

/** A duplicate is the same work at another time, so its dates start empty. */
export function createDuplicateValues(job) {
  return { ...createJobValues(job), startDate: null, endDate: null };
}

/** @returns {import('../../../services/api/schema').JobInput} */
export function buildJobInput({ rate, ...values }, { publish }) {
  return { ...values, rateMinor: getAmountMinor(rate, values.currency), publish };
}
