import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createUserSummary, renderScreen } from '../../test';
import { createTransaction } from '../../test/contractFactories';
import WalletScreen from './WalletScreen';

function createTotals(overrides) {
  return {
    currency: 'EUR',
    paidMinor: 0,
    paidCount: 0,
    heldMinor: 0,
    heldPayoutMinor: 0,
    heldCount: 0,
    pendingHoldMinor: 0,
    pendingReleaseMinor: 0,
    pendingRefundMinor: 0,
    months: [],
    ...overrides,
  };
}

const ENTRY = {
  id: 'contract-1',
  title: 'Charter deckhand',
  state: 'completed',
  startDate: '2027-03-01',
  endDate: '2027-03-05',
  counterparty: createUserSummary(),
  organization: null,
  currency: 'EUR',
  amountMinor: 100000,
  payoutMinor: 90000,
  latestTransaction: createTransaction('release', 'failed'),
};

async function renderWallet(totals, routes) {
  const result = await renderScreen(WalletScreen, {
    routes: {
      'GET /wallet': { totals },
      'GET /wallet/entries': { items: [ENTRY], nextCursor: null },
      'GET /me/payout-account': () => null,
      ...routes,
    },
  });
  await screen.findByText('Charter deckhand');
  return result;
}

it('shows the totals of the selected currency only', async () => {
  await renderWallet([createTotals({ paidMinor: 9000 }), createTotals({ currency: 'USD', paidMinor: 9000 })]);

  fireEvent.press(screen.getByText('EUR'));
  fireEvent.press(await screen.findByText('USD'));

  expect(await screen.findByText('$90')).toBeOnTheScreen();
  expect(screen.queryByText('€90')).toBeNull();
});

it('links a payout that has no account to the account form', async () => {
  const { onNavigate } = await renderWallet([createTotals({ pendingReleaseMinor: 90000 })]);

  fireEvent.press(await screen.findByRole('button', { name: 'Add' }));

  expect(onNavigate).toHaveBeenCalledWith('PayoutAccount', undefined);
});

it('does not show a failed payout as paid', async () => {
  await renderWallet([createTotals()]);

  expect(screen.getByText('Payout delayed')).toBeOnTheScreen();
  expect(screen.queryByText('+€900.00')).toBeNull();
});

it('labels a payout that the bank returned', async () => {
  const latestTransaction = createTransaction('release', 'awaiting_bank_details');
  const items = [{ ...ENTRY, latestTransaction, wasReturned: true }];

  await renderWallet([createTotals()], { 'GET /wallet/entries': { items, nextCursor: null } });

  expect(screen.getByText('Returned by bank')).toBeOnTheScreen();
});

it('opens the transactions of a job', async () => {
  const contract = { ...ENTRY, transactions: [createTransaction('hold', 'succeeded')] };
  await renderWallet([createTotals()], { 'GET /contracts/contract-1': contract });

  fireEvent.press(screen.getByText('Charter deckhand'));

  expect(await screen.findByText('Payment into escrow')).toBeOnTheScreen();
});

it('shares a statement in which user text is escaped', async () => {
  const amounts = {
    currency: 'EUR',
    amountMinor: 100000,
    feeMinor: 10000,
    payoutMinor: 90000,
    refundMinor: 0,
  };
  const line = {
    ...amounts,
    title: 'Sails & <Rigging>',
    settledOn: '2027-03-06',
    startDate: '2027-03-01',
    endDate: '2027-03-05',
  };
  const { adapters } = await renderWallet([createTotals()], {
    'GET /wallet/statement': ({ params }) => ({ ...params, lines: [line], totals: [amounts] }),
  });

  fireEvent.press(screen.getByText('Statement'));
  fireEvent.press(await screen.findByText('This year'));

  await waitFor(() =>
    expect(adapters.sharing.sharePdf).toHaveBeenCalledWith({
      html: expect.stringContaining('Sails &amp; &lt;Rigging&gt;'),
      fileName: expect.stringMatching(/^Fairlead statement \d{4}-01-01 to .+\.pdf$/),
    }),
  );
});
