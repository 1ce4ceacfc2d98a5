import { createUserStore } from './createUserStore';

const DEFAULT_JOB_RADIUS_KM = 100;

/**
 * @typedef {object} Filters
 * @property {string[]} types Jobs only.
 * @property {string[]} roles
 * @property {string[]} licenses
 * @property {number} minExperience
 * @property {import('../components/form/locations').LocationInput | null} origin Null is the user's port.
 * @property {number | null} radiusKm
 * @property {{start: string, end: string} | null} dates
 * @property {boolean} online Crew only.
 * @property {boolean} verified Crew only.
 */

/** @type {Filters} */
export const EMPTY_FILTERS = {
  types: [],
  roles: [],
  licenses: [],
  minExperience: 0,
  origin: null,
  radiusKm: null,
  dates: null,
  online: false,
  verified: false,
};

export const useFilterStore = createUserStore('filters', () => ({
  jobs: { ...EMPTY_FILTERS, radiusKm: DEFAULT_JOB_RADIUS_KM },
  crew: EMPTY_FILTERS,
}));

/**
 * @param {'jobs' | 'crew'} kind
 * @param {Partial<Filters>} changes
 */
export function updateFilters(kind, changes) {
  useFilterStore.setState((state) => ({ [kind]: { ...state[kind], ...changes } }));
}
