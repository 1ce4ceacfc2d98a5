/**
 * Publishes deckhand work in Antibes for tomorrow. `overrides` replace fields of the body.
 *
 * @param {import('./users').TestUser} employer
 */
export function createUrgentJob(employer, overrides = {}) {
  return employer.api.post('/daywork/jobs', {
    role: 'deckhand',
    location: { portCode: 'antibes' },
    day: 'tomorrow',
    startTime: '08:00',
    rateMinor: 16000,
    currency: 'EUR',
    ...overrides,
  });
}
