import { captureScreen, getSeededUser, setEscrowMode, test } from '../support';
import {
  createAcceptedContract,
  createHiddenCrew,
  createHiddenEmployer,
  createPayoutAccount,
  createStartedContract,
  createSubmittedContract,
  findContract,
  getContractPath,
} from '../support/contracts';
import { createButtonSteps, pressButton } from '../support/controls';

/** Captures the user's newest seeded contract in `state`. States load and fail alike, so one has the data variants. */
function captureSeededContract(user, state, steps) {
  async function getPath(seededUser) {
    const { id } = await findContract(seededUser, state);
    return `/contract-detail?contractId=${id}`;
  }
  return captureScreen({ user, path: getPath, steps, states: state === 'submitted' });
}

/** Captures, for its employer, the contract that `createContract(employer, crew)` resolves to. */
function captureNewContract(createContract, steps) {
  const createPath = async (employer) =>
    getContractPath(await createContract(employer, await createHiddenCrew()));
  return captureScreen({ user: createHiddenEmployer, path: createPath, steps, states: false });
}

function captureHold(escrowMode, steps) {
  async function createHold(employer, crew) {
    const contract = await createAcceptedContract(employer, crew);
    await setEscrowMode(escrowMode);
    return employer.api.post(`/contracts/${contract.id}/fund`);
  }
  return captureNewContract(createHold, steps);
}

async function createNoShowDispute(employer, crew) {
  const contract = await createStartedContract(employer, crew);
  return employer.api.post(`/contracts/${contract.id}/dispute`, { statement: 'Noa never came aboard.' });
}

async function createDecidedDispute(employer, crew) {
  const contract = await createNoShowDispute(employer, crew);
  await getSeededUser('rosa').api.post(`/admin/disputes/${contract.id}/resolution`, {
    resolution: 'refund',
    note: 'The gangway log has no visit from Noa.',
  });
  return contract;
}

async function createFailedRelease(crew) {
  const employer = await createHiddenEmployer();
  await createPayoutAccount(crew);
  const contract = await createSubmittedContract(employer, crew);
  await setEscrowMode('fail');
  await employer.api.post(`/contracts/${contract.id}/confirm`);
  await crew.api.delete(`/contracts/${contract.id}/review-prompt`);
  return getContractPath(contract);
}

async function cancelContract(page) {
  await pressButton(page, 'Cancel contract');
  await pressButton(page.getByRole('alertdialog'), 'Cancel contract');
  await page.getByText('The contract was cancelled').waitFor();
}

function captureGroup(name) {
  const steps = (page) => page.getByRole('tab', { name }).click();
  return captureScreen({ user: 'tom', path: '/contracts', steps });
}

test.afterEach(() => setEscrowMode('succeed'));

test('contracts', captureScreen({ user: 'tom', path: '/contracts' }));
test('contracts-offers', captureGroup('Offers'));
test('contracts-past', captureGroup('Past'));

test('contract-offer', captureSeededContract('maya', 'countered'));
test('contract-declined', captureSeededContract('tom', 'declined'));
test('contract-accepted', captureSeededContract('tom', 'accepted'));
test('contract-fund-sheet', captureSeededContract('tom', 'accepted', createButtonSteps('Fund escrow')));
test('contract-funded', captureSeededContract('maya', 'funded'));
test('contract-in-progress', captureSeededContract('sipho', 'in_progress'));
test('contract-in-progress-employer', captureSeededContract('tom', 'in_progress'));
test('contract-submit-dialog', captureSeededContract('sipho', 'in_progress', createButtonSteps('Mark done')));
test('contract-submitted', captureSeededContract('tom', 'submitted'));
test('contract-submitted-early', captureNewContract(createSubmittedContract));
test(
  'contract-release-dialog',
  captureSeededContract('tom', 'submitted', createButtonSteps('Confirm complete')),
);
test('contract-dispute-sheet', captureSeededContract('tom', 'submitted', createButtonSteps('Dispute')));
test('contract-disputed', captureSeededContract('tom', 'disputed'));
test('contract-reply-sheet', captureSeededContract('tom', 'disputed', createButtonSteps('Give your side')));
test(
  'contract-replacement-sheet',
  captureNewContract(createNoShowDispute, createButtonSteps('Find a replacement')),
);
test('contract-dispute-decided', captureNewContract(createDecidedDispute));
test('contract-completed', captureSeededContract('maya', 'completed'));
test('contract-awaiting-bank-details', captureSeededContract('ben', 'completed'));
test('contract-release-returned', captureSeededContract('sean', 'completed'));
test('contract-refunded', captureSeededContract('maya', 'refunded'));
test(
  'contract-transactions',
  captureSeededContract('maya', 'completed', (page) =>
    page.getByRole('button', { name: /^Renew/ }).scrollIntoViewIfNeeded(),
  ),
);

test('contract-hold-transfer', captureHold('pending'));
test('contract-cancel-dialog', captureHold('pending', createButtonSteps('Cancel contract')));
test('contract-hold-closed', captureHold('pending', cancelContract));
test('contract-hold-timed-out', captureHold('timeout'));
test('contract-hold-failed', captureHold('fail'));
test(
  'contract-release-failed',
  captureScreen({ user: createHiddenCrew, path: createFailedRelease, states: false }),
);
