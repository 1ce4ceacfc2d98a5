import { fireEvent, screen } from '@testing-library/react-native';

import { syncServerClock } from '../../../services/serverClock';
import { createErrorResponse, renderScreen } from '../../../test';
import { createContract, createTransaction } from '../../../test/contractFactories';
import ContractDetailScreen from './ContractDetailScreen';

function renderContract(overrides, routes, action) {
  return renderScreen(ContractDetailScreen, {
    params: { contractId: 'contract-1', action },
    routes: {
      'GET /contracts/contract-1': createContract({ allowedActions: [], ...overrides }),
      'GET /contracts/contract-1/reviews': { state: 'open', closesAt: '2037-05-30T12:00:00Z' },
      ...routes,
    },
  });
}

it('counts down by the server clock', async () => {
  syncServerClock('2037-05-03T04:40:01Z');

  await renderContract({ state: 'submitted', awaitedActor: 'employer' });

  expect(await screen.findByText('31h 19m')).toBeOnTheScreen();
});

it.each([
  ['accepted', 'hold', 'pending', 'employer', 'Your payment is on its way'],
  ['accepted', 'hold', 'pending', 'crew', /Your pay isn’t secured yet/],
  ['accepted', 'hold', 'timed_out', 'employer', /Don’t pay again/],
  ['accepted', 'hold', 'failed', 'employer', 'Your payment didn’t go through'],
  ['completed', 'release', 'pending', 'crew', 'Your pay is on its way'],
  ['completed', 'release', 'timed_out', 'crew', /hasn’t confirmed the payout/],
  ['completed', 'release', 'failed', 'crew', 'The payout is delayed'],
  ['completed', 'release', 'awaiting_bank_details', 'crew', 'Add your bank details to get paid'],
  ['cancelled', 'refund', 'pending', 'employer', 'Your refund is on its way'],
])(
  'describes a contract that is %s, with its %s %s, to the %s',
  async (state, kind, status, viewerRole, expectedText) => {
    await renderContract({ state, viewerRole, transactions: [createTransaction(kind, status)] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it.each([
  ['2037-05-10T23:00:00Z', 'Day 1 of 5'],
  ['2037-05-15T12:00:00Z', 'Day 5 of 5'],
  ['2037-05-16T12:00:00Z', 'Mark it done to get paid'],
])('describes work in progress at %s as %j', async (serverTime, expectedText) => {
  syncServerClock(serverTime);

  await renderContract({ state: 'in_progress', deadlineAt: '2037-05-29T22:00:00Z' });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['awaiting_bank_details', true, 'Add bank details'],
  ['failed', false, 'Check bank details'],
])('opens the payout account from a release that is %s', async (status, needsPayoutAccount, buttonName) => {
  const transactions = [createTransaction('release', status)];
  const { onNavigate } = await renderContract({ state: 'completed', needsPayoutAccount, transactions });

  fireEvent.press(await screen.findByRole('button', { name: buttonName }));

  expect(onNavigate).toHaveBeenCalledWith('PayoutAccount', undefined);
});

it.each([
  ['completed', 'release', 'awaiting_bank_details', 'crew', 'Your bank sent your pay back'],
  ['completed', 'release', 'pending', 'crew', 'Your pay is on its way'],
  ['refunded', 'refund', 'pending', 'employer', 'Your bank sent the refund back'],
  ['refunded', 'refund', 'succeeded', 'employer', 'You’ve been refunded'],
])(
  'describes a contract that is %s, whose returned %s is now %s, to the %s',
  async (state, kind, status, viewerRole, expectedText) => {
    const returned = createTransaction(kind, 'failed', { failureReason: 'returned' });

    await renderContract({ state, viewerRole, transactions: [returned, createTransaction(kind, status)] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

it('omits the fee of a returned payout from the transactions', async () => {
  const transactions = ['release', 'fee'].map((kind) =>
    createTransaction(kind, 'failed', { failureReason: 'returned' }),
  );

  await renderContract({ state: 'completed', transactions });

  expect(await screen.findAllByText('Returned')).toHaveLength(1);
});

it('tells the employer not to pay the closed hold of a cancelled contract', async () => {
  const transactions = [createTransaction('hold', 'failed', { failureReason: 'cancelled' })];

  await renderContract({ state: 'cancelled', cancelReason: 'by_crew', viewerRole: 'employer', transactions });

  expect(await screen.findByText(/payment is closed, so don’t send the €1,000/)).toBeOnTheScreen();
});

it('shows no fee on a refunded contract', async () => {
  await renderContract({ state: 'refunded', transactions: [createTransaction('refund', 'succeeded')] });

  expect(await screen.findByText('Not charged')).toBeOnTheScreen();
});

it('copies the IBAN of a bank transfer without spaces', async () => {
  const instructions = {
    accountName: 'Fairlead',
    bankName: 'Bank',
    iban: 'GB33 BUKB 2020',
    bic: 'BUKBGB22',
    reference: 'FL1',
  };
  const transactions = [createTransaction('hold', 'awaiting_transfer', { instructions })];
  const { adapters } = await renderContract({ state: 'accepted', viewerRole: 'employer', transactions });

  fireEvent.press(await screen.findByLabelText('Copy IBAN'));

  await screen.findByText('IBAN copied.');
  expect(adapters.clipboard.copyText).toHaveBeenCalledWith('GB33BUKB2020');
});

it('tells the employer that the job was marked done early', async () => {
  await renderContract({ state: 'submitted', viewerRole: 'employer', submittedEarly: true });

  expect(await screen.findByText(/marked done before its end date/)).toBeOnTheScreen();
});

it('keeps the reason when opening a dispute fails', async () => {
  await renderContract(
    { state: 'in_progress', allowedActions: ['dispute'] },
    { 'POST /contracts/contract-1/dispute': createErrorResponse('internal_error', { status: 500 }) },
  );

  fireEvent.press(await screen.findByText('Dispute'));
  fireEvent.changeText(await screen.findByLabelText('What happened?'), 'I was sent home.');
  fireEvent.press(screen.getByText('Open dispute'));

  await screen.findByRole('alert');
  expect(screen.getByDisplayValue('I was sent home.')).toBeOnTheScreen();
});

it.each([
  ['2037-05-09T21:59:00Z', /Cancel by Sat 9 May, 18:00 for a full refund/],
  ['2037-05-09T22:00:00Z', /This close to the start you can’t cancel/],
])('states the cancellation terms when funding at %s', async (serverTime, expectedText) => {
  syncServerClock(serverTime);
  await renderContract({ state: 'accepted', viewerRole: 'employer', allowedActions: ['fund'] });

  fireEvent.press(await screen.findByText('Fund escrow'));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['employer', '2037-05-15T12:00:00Z', 'Find a replacement'],
  ['employer', '2037-05-16T12:00:00Z', 'Send a new offer'],
  ['crew', '2037-05-15T12:00:00Z', 'Send a new offer'],
])('after crew cancel, shows the %s at %s the button %s', async (viewerRole, serverTime, expectedLabel) => {
  syncServerClock(serverTime);

  await renderContract({ state: 'cancelled', cancelReason: 'by_crew', deadlineAt: null, viewerRole });

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

it('opens the payment sheet for the fund action', async () => {
  await renderContract({ state: 'accepted', viewerRole: 'employer', allowedActions: ['fund'] }, {}, 'fund');

  expect(await screen.findByRole('button', { name: 'Pay €1,000.00' })).toBeOnTheScreen();
});

it('ignores the fund action once the contract is funded', async () => {
  await renderContract({ state: 'funded', viewerRole: 'employer', allowedActions: ['dispute'] }, {}, 'fund');

  await screen.findByRole('button', { name: 'Dispute' });
  expect(screen.queryByRole('button', { name: 'Pay €1,000.00' })).toBeNull();
});
