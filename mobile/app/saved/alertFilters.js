import { EMPTY_FILTERS } from '../../stores/filters';

/** @typedef {import('../../services/api/schema').JobAlertSummary} JobAlert */

/** Equal searches have equal keys. Without a radius the origin changes only the order, so it is left out. */
function getSearchKey({ q, types, roles, licenses, minExperience, radiusKm, dateFrom, dateTo }, originName) {
  const lists = [types, roles, licenses].map((codes) => [...codes].sort());
  const values = [q, minExperience, radiusKm, radiusKm && originName, dateFrom, dateTo];
  return JSON.stringify([lists, values.map((value) => value || null)]);
}

/**
 * Returns the alert for the search with `searchParams` around `originName`, if there is one.
 *
 * @param {JobAlert[]} alerts
 */
export function findAlert(alerts, searchParams, originName) {
  const searchKey = getSearchKey(searchParams, originName);
  return alerts.find((alert) => getSearchKey(alert.filters, alert.originName) === searchKey);
}

/**
 * @param {JobAlert} alert
 * @returns {import('../../stores/filters').Filters}
 */
export function createAlertFilters({ filters, originName }) {
  const { types, roles, licenses, minExperience, portCode, lat, lng, radiusKm, dateFrom, dateTo } = filters;
  const origin = portCode ? { portCode } : { lat, lng, name: originName };
  return {
    ...EMPTY_FILTERS,
    types,
    roles,
    licenses,
    minExperience,
    origin: radiusKm ? origin : null,
    radiusKm,
    dates: dateFrom && dateTo ? { start: dateFrom, end: dateTo } : null,
  };
}
