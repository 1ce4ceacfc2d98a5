import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { endSession, getSessionToken } from '../../stores/session';
import { recordSentCode } from '../../stores/signIn';
import { createErrorResponse, createNetworkFailure, renderScreen } from '../../test';
import SignInScreen from './SignInScreen';

const SESSION = { token: 'token-maya', deviceToken: 'device-maya', userId: 'user-maya' };

function createReceipt(ageSeconds = 0) {
  const getTimestamp = (seconds) => new Date(Date.now() + (seconds - ageSeconds) * 1000).toISOString();
  return { recipient: 'maya@example.com', resendAt: getTimestamp(45), expiresAt: getTimestamp(600) };
}

function renderSignIn(routes, signInChannels = ['email', 'phone']) {
  return renderScreen(SignInScreen, {
    currentUser: null,
    routes: { 'GET /config': { signInChannels }, ...routes },
  });
}

function typeCode(text) {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), text);
}

it('offers only email when the server sends no SMS', async () => {
  const { queryClient } = await renderSignIn({}, ['email']);
  await waitFor(() => expect(queryClient.getQueryData(['config'])).toBeDefined());
  expect(screen.queryByText('Phone')).toBeNull();
});

it('asks for the country code of a national number', async () => {
  await renderSignIn();
  fireEvent.press(await screen.findByText('Phone'));
  fireEvent.changeText(screen.getByLabelText('Phone number'), '06 39 98 12 34');
  fireEvent.press(screen.getByText('Send me a code'));
  expect(await screen.findByText('Start with the country code, like +33 or +1.')).toBeOnTheScreen();
});

it('retries the code request after the server was unreachable', async () => {
  const { api } = await renderSignIn({ 'POST /auth/codes': createNetworkFailure() });
  fireEvent.changeText(screen.getByLabelText('Email address'), 'maya@example.com');
  fireEvent.press(screen.getByText('Send me a code'));
  const retryButton = await screen.findByText('Try again');

  api.setRoutes({ 'POST /auth/codes': createReceipt() });
  fireEvent.press(retryButton);

  expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
});

it('submits an autofilled code once, with its leading zeros', async () => {
  recordSentCode('email', createReceipt());
  const { api } = await renderSignIn({ 'POST /auth/sessions': SESSION });

  typeCode('004 217');
  typeCode('004217');

  await waitFor(() => expect(getSessionToken()).toBe('token-maya'));
  expect(api.getRequests('POST /auth/sessions').map(({ body }) => body.code)).toEqual(['004217']);
});

it('sends the device token of an earlier sign-in with a code request', async () => {
  recordSentCode('email', createReceipt());
  const { api } = await renderSignIn({ 'POST /auth/sessions': SESSION, 'POST /auth/codes': createReceipt() });
  typeCode('004217');
  const emailInput = await screen.findByLabelText('Email address');
  act(() => endSession());

  fireEvent.changeText(emailInput, 'maya@example.com');
  fireEvent.press(screen.getByText('Send me a code'));

  await screen.findByText('Enter your code');
  expect(api.getRequests('POST /auth/codes')[0].headers.Authorization).toBe('Bearer device-maya');
});

it('says when and where to try again once the daily attempts are used up', async () => {
  recordSentCode('email', createReceipt());
  await renderSignIn({ 'POST /auth/sessions': createErrorResponse('rate_limited', { status: 429 }) });

  typeCode('111111');

  expect(await screen.findByText(/Try again tomorrow, or use a phone/)).toBeOnTheScreen();
});

it('clears a refused code and says why', async () => {
  recordSentCode('email', createReceipt());
  await renderSignIn({
    'POST /auth/sessions': createErrorResponse('code_attempts_exceeded', { status: 422 }),
  });

  typeCode('111111');

  expect(await screen.findByText('That’s too many wrong tries. Ask for a new code.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('restarts the countdown after sending a new code', async () => {
  recordSentCode('email', createReceipt(60));
  await renderSignIn({ 'POST /auth/codes': createReceipt() });

  fireEvent.press(screen.getByText('Send a new code'));

  expect(await screen.findByText(/^Resend in 0:/)).toBeOnTheScreen();
});

it('starts on the prefilled welcome screen when the awaited code has expired', async () => {
  recordSentCode('email', createReceipt(601));
  await renderSignIn();
  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('maya@example.com');
});
