export const ACKNOWLEDGEMENT_LABEL = 'I have read and accept the site rules';

/** @param {import('./users').TestUser} owner */
export function createSite(owner, overrides = {}) {
  return owner.api.post('/sites', {
    name: 'M/Y Halcyon Reach',
    timeZone: 'Europe/Paris',
    rules: ['Shoes off at the passerelle.'],
    roles: ['Contractor', 'Supplier', 'Crew'],
    ...overrides,
  });
}
