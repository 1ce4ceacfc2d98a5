import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { CATALOG, createCurrentUser, createErrorResponse, createNetworkFailure } from '../test';
import { renderApp } from '../test/renderApp';

async function openSideMenu() {
  fireEvent.press(await screen.findByLabelText('Open menu'));
}

it('shows the links of the mode that the side menu switches to', async () => {
  await renderApp({ routes: { 'PATCH /me': ({ body }) => createCurrentUser(body) } });
  await openSideMenu();

  fireEvent.press(screen.getByLabelText('Employer'));

  expect(await screen.findByText('My jobs')).toBeOnTheScreen();
  expect(screen.queryByText('Applications')).toBeNull();
});

it('hides the screen behind the open side menu from screen readers', async () => {
  await renderApp();

  await openSideMenu();

  expect(screen.queryByLabelText('Open menu')).toBeNull();
});

it('goes back to the tabs from a screen that a link launched', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('fairlead://help');
  await renderApp();
  await screen.findByText('How do I get verified?');

  fireEvent.press(screen.getByLabelText('Back'));

  expect(await screen.findByLabelText('Open menu')).toBeOnTheScreen();
});

it('fetches what it missed after the socket reconnects', async () => {
  const { api, socketServer } = await renderApp();
  await openSideMenu();
  await waitFor(() => expect(socketServer.isConnected()).toBe(true));
  api.setRoutes({ 'GET /me': createCurrentUser({ profile: { name: 'Maya Berg' } }) });

  act(() => socketServer.disconnectClient());

  expect(await screen.findByText('Maya Berg')).toBeOnTheScreen();
});

it('returns to Welcome with the reason when the session was revoked', async () => {
  await renderApp({ routes: { 'GET /me': createErrorResponse('invalid_token', { status: 401 }) } });

  expect(await screen.findByText(/been signed out/)).toBeOnTheScreen();
});

it('opens by itself once a first start without a connection gets one', async () => {
  const routes = { 'GET /me': createNetworkFailure(), 'GET /catalog': createNetworkFailure() };
  const { api, adapters } = await renderApp({ routes });
  await screen.findByText('Not saved on this phone');

  api.setRoutes({ 'GET /me': createCurrentUser(), 'GET /catalog': CATALOG });
  await act(async () => adapters.network.emitChange(true));

  expect(await screen.findByLabelText('Open menu')).toBeOnTheScreen();
});
