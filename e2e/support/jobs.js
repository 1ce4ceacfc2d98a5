import { getServerDate } from './api';

/**
 * Publishes a five-day job in Antibes that starts in three days. `overrides` replace fields of the body.
 *
 * @param {import('./users').TestUser} employer
 */
export async function createJob(employer, overrides = {}) {
  return employer.api.post('/jobs', {
    title: 'Charter deckhand',
    type: 'temp',
    roleTags: ['deckhand'],
    location: { portCode: 'antibes' },
    startDate: await getServerDate(3),
    endDate: await getServerDate(7),
    rateMinor: 18000,
    currency: 'EUR',
    rateUnit: 'day',
    ...overrides,
  });
}

/** @param {import('./users').TestUser} crew */
export function createApplication(crew, job, note = '') {
  return crew.api.post(`/jobs/${job.id}/applications`, { note });
}
