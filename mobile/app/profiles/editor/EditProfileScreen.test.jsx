import { fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { createCurrentUser, createErrorResponse, renderScreen } from '../../../test';
import EditProfileScreen from './EditProfileScreen';

const UPDATE_ROUTE = 'PATCH /me/profile';

function renderEditor({ routes, ...options } = {}) {
  const defaultRoutes = {
    [UPDATE_ROUTE]: createCurrentUser(),
    'GET /me/availability': { ranges: [], bookings: [] },
  };
  return renderScreen(EditProfileScreen, { routes: { ...defaultRoutes, ...routes }, ...options });
}

it('sends only the changed fields', async () => {
  const homePort = { name: 'Near Cannes', portCode: null, country: null, hasCoordinates: true };
  const { api, onGoBack } = await renderEditor({ currentUser: createCurrentUser({ profile: { homePort } }) });

  await fireEventAsync.changeText(screen.getByLabelText('Headline'), ' Lead deckhand ');
  await fireEventAsync.press(screen.getByText('Save'));

  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({ headline: 'Lead deckhand' });
});

it('shows no free text warning for a saved device location', async () => {
  const homePort = { name: 'Near Cannes', portCode: null, country: null, hasCoordinates: true };
  await renderEditor({ currentUser: createCurrentUser({ profile: { homePort } }) });

  expect(screen.getByLabelText('Home port: Near Cannes')).toBeOnTheScreen();
  expect(screen.queryByText(/searches by distance/)).toBeNull();
});

it('pins a credential from its menu', async () => {
  const credential = { id: 'credential-1', type: 'tender', state: 'approved', expiry: null, pinnable: true };
  const routes = { 'GET /credentials': { items: [credential] }, 'PUT /credentials/credential-1/pin': null };
  const { api } = await renderEditor({ params: { tab: 'credentials' }, routes });

  await fireEventAsync.press(await screen.findByText('Tender'));
  api.setRoutes({ 'GET /credentials': { items: [{ ...credential, pinned: true }] } });
  await fireEventAsync.press(screen.getByText('Pin to profile'));

  expect(await screen.findByText('Pinned · No expiry')).toBeOnTheScreen();
});

it('warns a verified user before a name change is saved', async () => {
  const { api, onGoBack } = await renderEditor();
  await fireEventAsync.changeText(screen.getByLabelText('Display name'), 'Maya Berg');
  // The handler stays pending until the dialog is answered, so this press is not awaited.
  fireEvent.press(screen.getByText('Save'));

  await screen.findByText(/Your ID goes back for review/);
  expect(api.getRequests(UPDATE_ROUTE)).toEqual([]);

  await fireEventAsync.press(screen.getByText('Change name'));
  await waitFor(() => expect(onGoBack).toHaveBeenCalled());
  expect(api.getRequests(UPDATE_ROUTE)[0].body).toEqual({ name: 'Maya Berg' });
});

it('returns to the details when saving from another tab finds an error', async () => {
  await renderEditor();
  await fireEventAsync.press(screen.getByLabelText('Remove Deckhand'));
  await fireEventAsync.press(screen.getByText('Availability'));
  await screen.findByText('Your dates');

  await fireEventAsync.press(screen.getByText('Save'));

  expect(await screen.findByText('Keep at least one role.')).toBeOnTheScreen();
});

it('restores the online switch when saving it fails', async () => {
  const routes = { [UPDATE_ROUTE]: createErrorResponse('internal_error', { status: 500 }) };
  await renderEditor({ params: { tab: 'availability' }, routes });

  await fireEventAsync.press(screen.getByLabelText('Show me as online'));

  await screen.findByText(/Something went wrong/);
  await waitFor(() => expect(screen.getByLabelText('Show me as online')).toBeChecked());
});
