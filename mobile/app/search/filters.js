import { getToday } from '../../utils/dates';

/** @typedef {import('../../stores/filters').Filters} Filters */

/**
 * Drops what cannot apply: remembered dates that have passed, and a radius around a port without coordinates.
 *
 * @param {Filters} filters
 * @param {import('../../services/api/schema').LocationSummary} viewerPort
 * @returns {Filters}
 */
export function getApplicableFilters(filters, viewerPort) {
  return {
    ...filters,
    radiusKm: filters.origin || viewerPort.hasCoordinates ? filters.radiusKm : null,
    dates: filters.dates && filters.dates.end >= getToday() ? filters.dates : null,
  };
}

/**
 * Returns the query parameters of a search. An unset filter is undefined or empty, so it is not sent.
 *
 * @param {Filters} filters
 * @param {string} [text]
 */
export function buildSearchParams(filters, text = '') {
  const { types, roles, licenses, minExperience, origin, radiusKm, dates, online, verified } = filters;
  return {
    q: text.trim() || undefined,
    types,
    roles,
    licenses,
    minExperience: minExperience || undefined,
    portCode: origin?.portCode,
    lat: origin?.lat,
    lng: origin?.lng,
    radiusKm: radiusKm ?? undefined,
    dateFrom: dates?.start,
    dateTo: dates?.end,
    online: online || undefined,
    verified: verified || undefined,
  };
}

/**
 * Counts the filters of the Filters sheet. "Online now" has its own switch.
 *
 * @param {Filters} filters
 */
export function countActiveFilters({
  types,
  roles,
  licenses,
  minExperience,
  origin,
  radiusKm,
  dates,
  verified,
}) {
  return [...types, ...roles, ...licenses, minExperience, origin ?? radiusKm, dates, verified].filter(Boolean)
    .length;
}
