import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, createUserSummary, renderScreen } from '../../../test';
import { createContract, createOffer } from '../../../test/contractFactories';
import OfferComposerScreen from './OfferComposerScreen';

const job = {
  ...createOffer(),
  id: 'job-1',
  employerId: 'user-tom',
  title: 'Charter deckhand',
  organization: null,
  partTime: false,
};

async function renderComposer(params, routes) {
  const result = await renderScreen(OfferComposerScreen, {
    params,
    routes: {
      'GET /me/organizations': { items: [], nextCursor: null },
      'GET /offers/options': { recipient: createUserSummary(), jobs: [job] },
      'GET /contracts/contract-1': createContract(),
      'POST /offers/quote': createOffer({ overlap: null }),
      'POST /offers': createContract(),
      ...routes,
    },
  });
  await screen.findByText('You receive');
  return result;
}

it('sends the terms of the selected job and opens the chat', async () => {
  const { api, onNavigate } = await renderComposer({ userId: 'user-tom' });

  fireEvent.press(screen.getByText('Send offer'));

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Chat', { userId: 'user-tom' }));
  expect(api.getRequests('POST /offers')[0].body).toMatchObject({
    jobId: 'job-1',
    rateMinor: 20000,
    quantity: 5,
  });
});

it('repeats the client id when a failed offer is sent again', async () => {
  const failure = createErrorResponse('internal_error', { status: 500 });
  const { api } = await renderComposer({ userId: 'user-tom' }, { 'POST /offers': failure });

  fireEvent.press(screen.getByText('Send offer'));
  await screen.findByRole('alert');
  fireEvent.press(screen.getByText('Send offer'));

  await waitFor(() => expect(api.getRequests('POST /offers')).toHaveLength(2));
  const [firstRequest, secondRequest] = api.getRequests('POST /offers');
  expect(secondRequest.body.clientId).toBe(firstRequest.body.clientId);
});

it('shows a refused amount beside the rate', async () => {
  const fields = { rateMinor: { code: 'offer_amount_too_large' } };
  const refusal = createErrorResponse('offer_amount_too_large', { status: 422, fields });
  await renderComposer(
    { counterContractId: 'contract-1' },
    { 'POST /contracts/contract-1/counter': refusal },
  );

  fireEvent.press(screen.getByText('Send counter-offer'));

  expect(await screen.findByText(/more than one contract can hold/)).toBeOnTheScreen();
});

it('quotes one month when the pay becomes monthly', async () => {
  const { api } = await renderComposer({ counterContractId: 'contract-1' });

  fireEvent.press(screen.getByText('Monthly'));

  const expectedTerms = { startDate: '2037-05-11', endDate: '2037-06-10', rateUnit: 'month', quantity: null };
  await waitFor(() => expect(api.getRequests('POST /offers/quote').at(-1).body).toMatchObject(expectedTerms));
});

it('prefills a renewal with the next period', async () => {
  const { api } = await renderComposer({ renewContractId: 'contract-1' });

  expect(api.getRequests('POST /offers/quote')[0].body).toMatchObject({
    previousContractId: 'contract-1',
    startDate: '2037-05-16',
    endDate: '2037-05-20',
  });
});

it('has no fee switch for a commercial vessel', async () => {
  const contract = createContract({ organization: { id: 'vessel-1', name: 'M/Y Vesper', commercial: true } });

  await renderComposer({ counterContractId: 'contract-1' }, { 'GET /contracts/contract-1': contract });

  expect(screen.getByText(/employer always covers the platform fee/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
});

it('restores the terms of an offer that was not sent', async () => {
  await renderComposer({ userId: 'user-tom' });
  fireEvent.changeText(screen.getByLabelText('Terms'), 'Own cabin');
  await screen.unmountAsync();

  await renderComposer({ userId: 'user-tom' });

  expect(screen.getByLabelText('Terms')).toHaveDisplayValue('Own cabin');
});

it('sends a pasted rate that has its currency', async () => {
  const { api } = await renderComposer({ userId: 'user-tom' });

  fireEvent.changeText(screen.getByLabelText('Day rate'), '180 €');
  fireEvent.press(screen.getByText('Send offer'));

  await waitFor(() =>
    expect(api.getRequests('POST /offers')).toMatchObject([{ body: { rateMinor: 18000 } }]),
  );
});

it('names the cause when a pasted rate has another currency', async () => {
  await renderComposer({ userId: 'user-tom' });

  fireEvent.changeText(screen.getByLabelText('Day rate'), '$180');
  fireEvent.press(screen.getByText('Send offer'));

  expect(await screen.findByText('That’s in another currency, not EUR.')).toBeOnTheScreen();
});

it('clears the error of a pasted rate when its currency is selected', async () => {
  await renderComposer({ userId: 'user-tom' });
  fireEvent.changeText(screen.getByLabelText('Day rate'), '$180');
  fireEvent.press(screen.getByText('Send offer'));
  await screen.findByText(/another currency/);

  fireEvent.press(screen.getByText('EUR'));
  fireEvent.press(await screen.findByText('USD'));

  await waitFor(() => expect(screen.queryByText(/another currency/)).toBeNull());
});
