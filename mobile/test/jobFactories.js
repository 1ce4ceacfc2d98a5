import { ANTIBES, createUserSummary } from './factories';

export function createPage(...items) {
  return { items, nextCursor: null };
}

const EMPTY_CHECKLIST = {
  licenses: [],
  experience: null,
  hasDateConflict: false,
  metCount: 0,
  totalCount: 0,
  score: 0,
};

/** The response of `GET /jobs/job-1` for crew. It has every field of a job summary too. */
export function createJob(overrides) {
  return {
    id: 'job-1',
    title: 'Charter deckhand',
    description: '',
    type: 'temp',
    state: 'open',
    ended: false,
    urgent: false,
    employer: createUserSummary(),
    organization: null,
    location: ANTIBES,
    distanceKm: 0,
    roleTags: ['deckhand'],
    licenseTags: [],
    minExperience: 0,
    startDate: '2099-03-10',
    startTime: null,
    endDate: '2099-03-14',
    rateMinor: 18000,
    currency: 'EUR',
    rateUnit: 'day',
    employerCoversFee: false,
    rateQuote: { payMinor: 18000, amountMinor: 18000, payoutMinor: 16200 },
    dayCount: 5,
    totalQuote: { payMinor: 90000, amountMinor: 90000, payoutMinor: 81000 },
    positions: 1,
    filledPositions: 0,
    publishedAt: '2027-03-01T12:00:00Z',
    checklist: EMPTY_CHECKLIST,
    application: null,
    ...overrides,
  };
}

/** An application with the fields that its employer also receives. */
export function createApplicant(overrides) {
  return {
    id: 'application-1',
    state: 'applied',
    note: '',
    createdAt: '2027-03-01T12:00:00Z',
    viewedAt: null,
    contractId: null,
    hired: false,
    crew: createUserSummary({ id: 'user-jonas', name: 'Jonas Ekdahl' }),
    checklist: EMPTY_CHECKLIST,
    ...overrides,
  };
}
