import { captureScreen, setEscrowMode, test } from '../support';
import { createAcceptedContract, createPayoutAccount, createSubmittedContract } from '../support/contracts';
import { createHiddenUser } from '../support/users';

/** Returns a `path` function for the user's newest seeded contract in `state`. */
function createPathResolver(state, buildPath = ({ id }) => `/contract-detail?contractId=${id}`) {
  return async ({ api }) => {
    const { items } = await api.get('/contracts', { params: { limit: 100 } });
    const contract = items.find((item) => item.state === state);
    return contract ? buildPath(contract) : '/contracts';
  };
}

/** Every state loads and fails alike, so only one has the data variants. */
function captureContract(user, state, buttonName) {
  const steps = buttonName && ((page) => page.getByRole('button', { name: buttonName }).click());
  return captureScreen({ user, path: createPathResolver(state), steps, states: state === 'submitted' });
}

function createEmployer() {
  return createHiddenUser({ name: 'Anders Holm', role: 'captain', mode: 'employer' });
}

function createCrewMember() {
  return createHiddenUser({ name: 'Noa Keller' });
}

function captureHold(escrowMode) {
  async function createHold(employer) {
    const contract = await createAcceptedContract(employer, await createCrewMember());
    await setEscrowMode(escrowMode);
    await employer.api.post(`/contracts/${contract.id}/fund`);
    return `/contract-detail?contractId=${contract.id}`;
  }
  return captureScreen({ user: createEmployer, path: createHold, states: false });
}

async function createFailedRelease(crew) {
  const employer = await createEmployer();
  await createPayoutAccount(crew);
  await setEscrowMode('succeed');
  const contract = await createSubmittedContract(employer, crew);
  await setEscrowMode('fail');
  await employer.api.post(`/contracts/${contract.id}/confirm`);
  await crew.api.delete(`/contracts/${contract.id}/review-prompt`);
  return `/contract-detail?contractId=${contract.id}`;
}

const getCounterPath = createPathResolver('countered', ({ id }) => `/offer-composer?counterContractId=${id}`);

test.afterEach(() => setEscrowMode('succeed'));

test('contracts', captureScreen({ user: 'tom', path: '/contracts' }));
test('contract-offer', captureContract('maya', 'countered'));
test('contract-accepted', captureContract('tom', 'accepted'));
test('contract-fund-sheet', captureContract('tom', 'accepted', 'Fund escrow'));
test('contract-funded', captureContract('maya', 'funded'));
test('contract-in-progress', captureContract('sipho', 'in_progress'));
test('contract-submitted', captureContract('tom', 'submitted'));
test('contract-dispute-sheet', captureContract('tom', 'submitted', 'Dispute'));
test('contract-disputed', captureContract('tom', 'disputed'));
test('contract-completed', captureContract('maya', 'completed'));
test('contract-awaiting-bank-details', captureContract('ben', 'completed'));
test('contract-refunded', captureContract('maya', 'refunded'));
test(
  'contract-transactions',
  captureScreen({
    user: 'maya',
    path: createPathResolver('completed'),
    steps: (page) => page.getByRole('button', { name: /^Renew/ }).scrollIntoViewIfNeeded(),
  }),
);

test(
  'offer-composer',
  captureScreen({
    user: 'tom',
    path: createPathResolver('accepted', ({ otherParty }) => `/offer-composer?userId=${otherParty.id}`),
  }),
);
test('offer-composer-counter', captureScreen({ user: 'maya', path: getCounterPath }));

test('contract-hold-transfer', captureHold('pending'));
test('contract-hold-timed-out', captureHold('timeout'));
test('contract-hold-failed', captureHold('fail'));
test(
  'contract-release-failed',
  captureScreen({ user: createCrewMember, path: createFailedRelease, states: false }),
);
