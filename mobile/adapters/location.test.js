import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import location from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reports the permission response %j as %s', async (response, expectedState) => {
  requestForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.requestPermission()).toBe(expectedState);
});

it('rejects after 10 seconds without a fix', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const coordinates = location.getCoordinates();
  jest.advanceTimersByTime(10_000);

  await expect(coordinates).rejects.toThrow('no location fix within 10000 ms');
});
