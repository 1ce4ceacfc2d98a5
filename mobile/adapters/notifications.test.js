import * as Notifications from 'expo-notifications';

import notifications from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { subject: 'contract', subjectId: 'contract-1' };

it('has no push token where the module refuses to issue one', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('unavailable in Expo Go'));

  expect(await notifications.getPushToken()).toBeNull();
});

it('shows a notification in the channel that it creates', async () => {
  const content = { title: 'New offer', body: '€900', data: DATA };

  await notifications.showNotification(content);

  const [channelId] = Notifications.setNotificationChannelAsync.mock.lastCall;
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({ content, trigger: { channelId } });
});

it('reports the tap that launched the app once', () => {
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: DATA } } },
  });
  Notifications.clearLastNotificationResponse.mockImplementation(() =>
    Notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  notifications.addTapListener(listener);
  notifications.addTapListener(listener);

  expect(listener.mock.calls).toEqual([[DATA]]);
});
