import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCurrentUser, createErrorResponse, renderScreen } from '../../test';
import PayoutAccountScreen from './PayoutAccountScreen';

const ACCOUNT = { last4: '4821', isIban: true, updatedAt: '2027-03-01T12:00:00Z' };

async function submitIban(iban) {
  fireEvent.changeText(await screen.findByPlaceholderText(/^FR76/), iban);
  fireEvent.press(screen.getByText('Save account'));
}

it('keeps a refused IBAN, in groups of four, beside its error', async () => {
  const refusal = createErrorResponse('invalid_iban', {
    status: 422,
    fields: { iban: { code: 'invalid_iban' } },
  });
  await renderScreen(PayoutAccountScreen, {
    routes: { 'GET /me/payout-account': () => null, 'PUT /me/payout-account': refusal },
  });

  await submitIban('GB82WEST12345698765433');

  expect(await screen.findByText(/That IBAN isn’t valid/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('GB82 WEST 1234 5698 7654 33')).toBeOnTheScreen();
});

it('sends a pasted IBAN without its label', async () => {
  const { api, onGoBack } = await renderScreen(PayoutAccountScreen, {
    routes: { 'GET /me/payout-account': () => null, 'PUT /me/payout-account': ACCOUNT },
  });

  await submitIban('IBAN: GB82 WEST 1234 5698 7654 32');

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(api.getRequests('PUT /me/payout-account')[0].body.iban).toBe('GB82 WEST 1234 5698 7654 32');
});

it('prefills the account holder without a title or emoji', async () => {
  await renderScreen(PayoutAccountScreen, {
    currentUser: createCurrentUser({ profile: { name: 'Capt. Hanna Berg ⚓' } }),
    routes: { 'GET /me/payout-account': () => null },
  });

  expect(await screen.findByDisplayValue('Hanna Berg')).toBeOnTheScreen();
});

it('replaces an account with the code that was sent to the user', async () => {
  const { api, onGoBack } = await renderScreen(PayoutAccountScreen, {
    routes: {
      'GET /me/payout-account': ACCOUNT,
      'PUT /me/payout-account': ({ body }) =>
        body.code ? ACCOUNT : createErrorResponse('code_required', { status: 403 }),
      'POST /auth/codes': ({ body }) => ({ recipient: body.recipient, resendAt: '2020-01-01T00:00:00Z' }),
    },
  });
  await submitIban('GB82WEST12345698765432');
  await screen.findByText(/sent to maya@example.com/);

  fireEvent.changeText(screen.getByDisplayValue(''), '004217');
  fireEvent.press(screen.getByText('Change account'));

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(api.getRequests('PUT /me/payout-account').at(-1).body).toEqual({
    holderName: 'Maya Lindqvist',
    iban: 'GB82 WEST 1234 5698 7654 32',
    code: '004217',
  });
});
