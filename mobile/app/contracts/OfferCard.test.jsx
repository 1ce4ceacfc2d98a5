import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, pressButton, renderScreen } from '../../test';
import { createContract, createOffer } from '../../test/contractFactories';
import OfferCard from './OfferCard';
import socketHandlers from './socketHandlers';

const DETAIL_ROUTE = 'GET /contracts/contract-1';
const ACCEPT_ROUTE = 'POST /contracts/contract-1/accept';

const counteredContract = createContract({
  state: 'countered',
  version: 2,
  offers: [createOffer({ rateMinor: 22000 }), createOffer({ version: 2, changes: ['rate'] })],
});

function renderOfferCard(contract, { version = 1, routes } = {}) {
  return renderScreen(() => <OfferCard contractId="contract-1" version={version} />, {
    socketHandlers,
    routes: {
      [DETAIL_ROUTE]: contract,
      [ACCEPT_ROUTE]: contract,
      'POST /offers/quote': { overlap: null },
      ...routes,
    },
  });
}

it('disables Accept on a superseded version', async () => {
  await renderOfferCard(counteredContract);

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
});

it('shows what a counter-offer changed', async () => {
  await renderOfferCard(counteredContract, { version: 2 });

  expect(await screen.findByLabelText('was €220, now €200')).toBeOnTheScreen();
});

it('refreshes on offer:update', async () => {
  const { api, socketServer } = await renderOfferCard(createContract());
  await screen.findByText('Counter');

  api.setRoutes({ [DETAIL_ROUTE]: counteredContract });
  await act(async () => socketServer.emitToClient('offer:update', { id: 'contract-1' }));

  expect(await screen.findByText('Superseded')).toBeOnTheScreen();
});

it('explains a refused acceptance and refreshes', async () => {
  const routes = { [ACCEPT_ROUTE]: createErrorResponse('offer_superseded', { status: 409 }) };
  const { api } = await renderOfferCard(createContract(), { routes });
  await screen.findByText('Counter');
  api.setRoutes({ [DETAIL_ROUTE]: counteredContract });

  await pressButton('Accept');

  expect(await screen.findByText('This offer has been replaced by a newer one.')).toBeOnTheScreen();
  expect(await screen.findByText('Superseded')).toBeOnTheScreen();
});

it('accepts an overlapping booking only after a warning', async () => {
  const overlap = { startDate: '2037-05-11', endDate: '2037-05-11', title: 'Refit' };
  const { api } = await renderOfferCard(createContract(), { routes: { 'POST /offers/quote': { overlap } } });

  await pressButton('Accept');
  await screen.findByText(/You’re already booked on 11 May.* for Refit/);
  expect(api.getRequests(ACCEPT_ROUTE)).toEqual([]);
  await pressButton('Accept anyway');

  await waitFor(() => expect(api.getRequests(ACCEPT_ROUTE)).toMatchObject([{ body: { version: 1 } }]));
});

it('prompts crew without a payout account after accepting', async () => {
  const { onNavigate } = await renderOfferCard(createContract({ needsPayoutAccount: true }));

  await pressButton('Accept');
  await pressButton('Add bank details');

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('PayoutAccount', undefined));
});

it('does not answer an offer while offline', async () => {
  const { adapters, api } = await renderOfferCard(createContract());
  await screen.findByText('Counter');
  await act(async () => adapters.network.emitChange(false));

  await pressButton('Accept');

  expect(await screen.findByText('Offers need a connection.')).toBeOnTheScreen();
  expect(api.getRequests(ACCEPT_ROUTE)).toEqual([]);
});
