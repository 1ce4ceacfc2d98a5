import * as Notifications from 'expo-notifications';

import i18n from '../locales';
import { getPermissionState } from './permissions';

const CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once a channel exists. On iOS this does nothing. */
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('app.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission() {
  await createChannel();
  return getPermissionState(await Notifications.requestPermissionsAsync());
}

/** @returns {Promise<{platform: 'ios' | 'android', token: string} | null>} Null in Expo Go or without Firebase. */
function getPushToken() {
  return Notifications.getDevicePushTokenAsync().then(
    ({ type, data }) => ({ platform: type, token: data }),
    () => null,
  );
}

/** Shows a local notification at once. Tap listeners receive its `data`. */
async function showNotification({ title, body, data }) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** Calls `listener(data)` for each tap, including one that launched the app. Returns the unsubscriber. */
function addTapListener(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

async function clearNotifications() {
  await Promise.all([Notifications.dismissAllNotificationsAsync(), Notifications.setBadgeCountAsync(0)]);
}

export default {
  getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),
  requestPermission,
  getPushToken,
  showNotification,
  addTapListener,
  setBadgeCount: (count) => Notifications.setBadgeCountAsync(count),
  clearNotifications,
};
