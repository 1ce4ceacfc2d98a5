import { differenceInCalendarDays, parseISO } from 'date-fns';

import i18n from '../../locales';
import { getToday } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

/** @typedef {import('../../services/api/schema').JobSummary} JobSummary */

/**
 * @param {JobSummary} job
 * @returns {'draft' | 'open' | 'ended' | 'filled' | 'closed'}
 */
export function getJobStatus({ state, ended }) {
  return state === 'open' && ended ? 'ended' : state;
}

/** @param {JobSummary} job */
export function isJobOpen(job) {
  return getJobStatus(job) === 'open';
}

/**
 * @param {JobSummary} job
 * @returns {'today' | 'tomorrow' | undefined}
 */
export function getImminentStart({ startDate }) {
  return ['today', 'tomorrow'][differenceInCalendarDays(parseISO(startDate), parseISO(getToday()))];
}

/**
 * Returns "M/Y Halcyon Reach · 52 m", or the employer's name for a job without an organization.
 *
 * @param {JobSummary} job
 */
export function formatJobPoster({ organization, employer }) {
  if (!organization) return employer.name;
  const { name, lengthMeters } = organization;
  return joinDetails(name, lengthMeters && i18n.t('organizations.length', { meters: lengthMeters }));
}

/** Converts the API's `HH:mm:ss` to `HH:mm`. */
export function trimSeconds(time) {
  return time.slice(0, 'HH:mm'.length);
}
