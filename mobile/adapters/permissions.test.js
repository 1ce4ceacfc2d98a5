import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import camera from './camera';
import location from './location';
import notifications from './notifications';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

describe.each([
  ['camera.getPermission', camera.getPermission, Camera.getCameraPermissionsAsync],
  ['camera.requestPermission', camera.requestPermission, Camera.requestCameraPermissionsAsync],
  ['location.getPermission', location.getPermission, Location.getForegroundPermissionsAsync],
  ['location.requestPermission', location.requestPermission, Location.requestForegroundPermissionsAsync],
  ['notifications.getPermission', notifications.getPermission, Notifications.getPermissionsAsync],
  ['notifications.requestPermission', notifications.requestPermission, Notifications.requestPermissionsAsync],
])('%s', (_name, adapterFunction, expoFunction) => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'denied'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('reports %j as %s', async (response, expectedState) => {
    expoFunction.mockResolvedValueOnce(response);

    expect(await adapterFunction()).toBe(expectedState);
  });
});
