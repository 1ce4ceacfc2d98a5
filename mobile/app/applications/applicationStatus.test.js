import { createApplicant, createJob } from '../../test/jobFactories';
import { getApplicationStatus } from './applicationStatus';

it.each([
  ['applied', {}, 'open'],
  ['viewed', { viewedAt: '2027-03-01T13:00:00Z' }, 'open'],
  ['offered', { state: 'offered', contractId: 'contract-1' }, 'open'],
  ['hired', { state: 'offered', contractId: 'contract-1', hired: true }, 'filled'],
  ['unavailable', {}, 'filled'],
  ['declined', { state: 'declined' }, 'closed'],
])('returns %s for the application %j to a job that is %s', (expectedStatus, application, state) => {
  expect(getApplicationStatus(createApplicant(application), createJob({ state }))).toBe(expectedStatus);
});
