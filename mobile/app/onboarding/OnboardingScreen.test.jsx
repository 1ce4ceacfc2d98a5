import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../../stores/session';
import { createCurrentUser, createErrorResponse, pressButton, renderScreen } from '../../test';
import OnboardingScreen from './OnboardingScreen';

const CREATE_ROUTE = 'POST /me/profile';

function renderOnboarding(routes) {
  return renderScreen(OnboardingScreen, {
    currentUser: { ...createCurrentUser(), profile: null },
    routes: { 'GET /config': { termsUrl: 'https://example.com/terms' }, ...routes },
  });
}

async function submitForm() {
  await userEvent.paste(screen.getByLabelText('Display name'), 'Noa Keller');
  await userEvent.press(screen.getByRole('radio', { name: 'Deckhand' }));
  await userEvent.press(screen.getByRole('radio', { name: /Antibes/ }));
  await pressButton('Continue');
}

it('creates no profile before the terms are accepted', async () => {
  const { api } = await renderOnboarding();

  await submitForm();

  await screen.findByText(/18 or older/);
  expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});

it('does not ask for the terms again after a failed request', async () => {
  const { api } = await renderOnboarding({
    [CREATE_ROUTE]: createErrorResponse('internal_error', { status: 500 }),
  });
  await submitForm();
  await pressButton('Agree and join');
  await screen.findByText(/Something went wrong/);

  await pressButton('Continue');

  await waitFor(() =>
    expect(api.getRequests(CREATE_ROUTE).map(({ body }) => body.acceptedTerms)).toEqual([true, true]),
  );
});

it('deletes an account that has no profile', async () => {
  await renderOnboarding({ 'DELETE /account': null });

  await pressButton('Back');
  await pressButton(/Delete my account/);
  await pressButton('Delete for good');

  await waitFor(() => expect(useSessionStore.getState().endReason).toBe('account_deleted'));
});
