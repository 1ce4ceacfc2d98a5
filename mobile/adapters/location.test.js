import { getCurrentPositionAsync } from 'expo-location';

import location from './location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getCurrentPositionAsync: jest.fn(),
}));

it('returns the coordinates of a fix', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 43.587, longitude: 7.128 } });

  expect(await location.getCoordinates()).toEqual({ lat: 43.587, lng: 7.128 });
});

it('rejects after 10 seconds without a fix', async () => {
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const coordinates = location.getCoordinates();
  jest.advanceTimersByTime(10_000);

  await expect(coordinates).rejects.toThrow('no location fix within 10000 ms');
});
