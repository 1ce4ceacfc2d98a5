import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../test';
import DeviceNotifications from './DeviceNotifications';
import NotificationsScreen from './NotificationsScreen';
import socketHandlers from './socketHandlers';
import UnreadCountsProvider from './UnreadCountsProvider';

// The real hook reads the navigation container, which a screen under test does not receive.
jest.mock('../navigation/useFocusedRouteName', () => ({ useFocusedRouteName: () => 'Notifications' }));

const SUBJECT = { subject: 'contract', subjectId: 'contract-1' };
const NOTICE = { title: 'New offer', body: '€900', data: SUBJECT };
const NOTIFICATION = {
  id: 'n1',
  title: 'New offer',
  body: '€900',
  createdAt: '2027-01-01T09:00:00Z',
  readAt: null,
  ...SUBJECT,
};

function ScreenWithServices(screenProps) {
  return (
    <UnreadCountsProvider>
      <NotificationsScreen {...screenProps} />
      <DeviceNotifications />
    </UnreadCountsProvider>
  );
}

function renderInbox(options) {
  return renderScreen(ScreenWithServices, {
    socketHandlers,
    routes: {
      'GET /notifications': { items: [NOTIFICATION], nextCursor: null },
      'GET /me/unread-counts': { messages: 2, notifications: 1 },
      'POST /notifications/n1/read': { messages: 2, notifications: 0 },
      'PUT /me/push-token': null,
    },
    ...options,
  });
}

it('opens the subject of a notification and marks it read', async () => {
  const { api, onNavigate } = await renderInbox();

  fireEvent.press(await screen.findByText('New offer'));

  expect(onNavigate).toHaveBeenCalledWith('ContractDetail', { contractId: 'contract-1' });
  await waitFor(() => expect(api.getRequests('POST /notifications/n1/read')).toHaveLength(1));
});

it('registers the push token once the user grants the permission', async () => {
  const { adapters, api } = await renderInbox();
  adapters.notifications.getPushToken.mockResolvedValue({ platform: 'ios', token: 'device-token' });

  fireEvent.press(await screen.findByText('Turn on'));

  await waitFor(() =>
    expect(api.getRequests('PUT /me/push-token')).toMatchObject([{ body: { token: 'device-token' } }]),
  );
});

it('shows a local notification only after the permission is granted', async () => {
  const { adapters, socketServer } = await renderInbox();
  socketServer.emitToClient('push:notice', { ...NOTICE, title: 'Before the permission' });
  fireEvent.press(await screen.findByText('Turn on'));
  await waitFor(() => expect(adapters.notifications.setBadgeCount).toHaveBeenCalledWith(3));

  socketServer.emitToClient('push:notice', NOTICE);

  expect(adapters.notifications.showNotification.mock.calls).toEqual([[NOTICE]]);
});

it('still offers to ask after the permission is denied', async () => {
  const { adapters } = await renderInbox({ permissions: { notifications: 'denied' } });

  fireEvent.press(await screen.findByText('Turn on'));

  await waitFor(() => expect(adapters.notifications.requestPermission).toHaveBeenCalled());
  await act(() => jest.runOnlyPendingTimersAsync());
  expect(screen.getByText('Turn on')).toBeOnTheScreen();
});

it('offers the settings when the permission is blocked', async () => {
  const { adapters } = await renderInbox({ permissions: { notifications: 'blocked' } });

  fireEvent.press(await screen.findByText('Open settings'));

  expect(adapters.links.openSettings).toHaveBeenCalled();
});

it('opens the subject of a tapped local notification', async () => {
  const { adapters, onNavigate } = await renderInbox();

  act(() => adapters.notifications.emitTap({ subject: 'credentials', subjectId: null }));

  expect(onNavigate).toHaveBeenCalledWith('EditProfile', { tab: 'credentials' });
});
