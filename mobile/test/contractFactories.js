import { createUserSummary } from './factories';

/** Five days at €200, offered by the employer. */
export function createOffer(overrides) {
  return {
    version: 1,
    authorId: 'user-tom',
    startDate: '2037-05-11',
    endDate: '2037-05-15',
    rateMinor: 20000,
    rateUnit: 'day',
    quantity: 5,
    currency: 'EUR',
    employerCoversFee: false,
    amountMinor: 100000,
    feeMinor: 10000,
    payoutMinor: 90000,
    terms: 'Lunch aboard',
    changes: [],
    createdAt: '2037-05-01T12:00:00Z',
    ...overrides,
  };
}

/** An open offer, as its recipient, the crew member, sees it. */
export function createContract(overrides) {
  return {
    id: 'contract-1',
    state: 'proposed',
    version: 1,
    title: 'Charter deckhand',
    jobId: null,
    previousContractId: null,
    organization: null,
    otherParty: createUserSummary(),
    viewerRole: 'crew',
    awaitedActor: 'crew',
    allowedActions: ['counter', 'accept', 'decline'],
    startDate: '2037-05-11',
    endDate: '2037-05-15',
    timeZone: 'Europe/Paris',
    partTime: false,
    amountMinor: 100000,
    payoutMinor: 90000,
    currency: 'EUR',
    cancelReason: null,
    stateChangedAt: '2037-05-01T12:00:00Z',
    deadlineAt: '2037-05-04T12:00:00Z',
    submittedEarly: false,
    employerCancelDeadlineAt: '2037-05-09T22:00:00Z',
    canRenew: false,
    needsPayoutAccount: false,
    offers: [createOffer()],
    timeline: [],
    transactions: [],
    dispute: null,
    ...overrides,
  };
}

export function createTransaction(kind, status, overrides) {
  return {
    id: `${kind}-${status}`,
    kind,
    status,
    state: ['succeeded', 'failed'].includes(status) ? status : 'pending',
    amountMinor: 100000,
    currency: 'EUR',
    failureReason: null,
    instructions: null,
    createdAt: '2037-05-01T12:00:00Z',
    expiresAt: '2037-05-06T12:00:00Z',
    resolvedAt: null,
    retryAt: null,
    ...overrides,
  };
}
