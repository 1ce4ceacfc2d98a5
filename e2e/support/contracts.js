import { randomUUID } from 'node:crypto';

import { getServerDate, runScheduler } from './api';
import { createHiddenUser, createUser } from './users';

export const EXAMPLE_IBAN = 'GB82WEST12345698765432';

// A contract factory resolves to the employer's view. `overrides` replace fields of the offer.

export function fetchContract(user, contract) {
  return user.api.get(`/contracts/${contract.id}`);
}

/** Resolves to the summary of the newest contract of `user` in `state`. */
export async function findContract(user, state) {
  const { items } = await user.api.get('/contracts', { params: { limit: 100 } });
  return items.find((contract) => contract.state === state);
}

/** Offers five days at €200, starting in three days. */
export async function createOffer(employer, crew, overrides = {}) {
  return employer.api.post('/offers', {
    clientId: randomUUID(),
    recipientId: crew.id,
    title: 'Charter deckhand',
    timeZone: 'Europe/Paris',
    startDate: await getServerDate(3),
    endDate: await getServerDate(7),
    rateMinor: 20000,
    rateUnit: 'day',
    currency: 'EUR',
    ...overrides,
  });
}

export async function createAcceptedContract(employer, crew, overrides) {
  const contract = await createOffer(employer, crew, overrides);
  await crew.api.post(`/contracts/${contract.id}/accept`, { version: contract.version });
  return fetchContract(employer, contract);
}

export async function createFundedContract(employer, crew, overrides) {
  const contract = await createAcceptedContract(employer, crew, overrides);
  await employer.api.post(`/contracts/${contract.id}/fund`);
  await runScheduler();
  return fetchContract(employer, contract);
}

/** The contract starts today, so that the clock does not have to move. */
export async function createStartedContract(employer, crew, overrides) {
  const dates = { startDate: await getServerDate(0), endDate: await getServerDate(4) };
  return createFundedContract(employer, crew, { ...dates, ...overrides });
}

export async function createSubmittedContract(employer, crew, overrides) {
  const contract = await createStartedContract(employer, crew, overrides);
  await crew.api.post(`/contracts/${contract.id}/submit`);
  return fetchContract(employer, contract);
}

/** The release has succeeded if `crew` has a payout account, and is pending otherwise. */
export async function createCompletedContract(employer, crew, overrides) {
  const contract = await createSubmittedContract(employer, crew, overrides);
  await employer.api.post(`/contracts/${contract.id}/confirm`);
  await runScheduler();
  return fetchContract(employer, contract);
}

export async function createParties() {
  return {
    employer: await createUser({ name: 'Tom Averill', role: 'captain', mode: 'employer' }),
    crew: await createUser({ name: 'Maya Lindqvist' }),
  };
}

// Screenshots share the seeded data, so their own parties must stay out of its search results.

export function createHiddenEmployer() {
  return createHiddenUser({ name: 'Anders Holm', role: 'captain', mode: 'employer' });
}

export function createHiddenCrew() {
  return createHiddenUser({ name: 'Noa Keller' });
}

export function createPayoutAccount(user) {
  return user.api.put('/me/payout-account', { holderName: user.name, iban: EXAMPLE_IBAN });
}

export function getContractPath(contract) {
  return `/contract-detail?contractId=${contract.id}`;
}

/** Locates the card of one offer version in the chat. */
export function getOfferCard(page, version) {
  return page.getByRole('group', { name: `Offer v${version}` });
}

/** Locates the state pill in the header of Contract detail. */
export function getStatePill(page) {
  return page.getByRole('status').first();
}

/** Locates an escrow transaction on Contract detail. */
export function getTransactionRow(page, title) {
  return page.getByRole('listitem').filter({ hasText: title });
}
