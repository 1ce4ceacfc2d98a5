import * as Location from 'expo-location';

import { getPermissionState } from './permissions';

const LOCATION_TIMEOUT_MS = 10_000;

/** @returns {Promise<{lat: number, lng: number}>} Rejects without permission or without a fix in time. */
function getCoordinates() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no location fix within ${LOCATION_TIMEOUT_MS} ms`)),
      LOCATION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }), reject)
      .finally(() => clearTimeout(timer));
  });
}

export default {
  getPermission: async () => getPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => getPermissionState(await Location.requestForegroundPermissionsAsync()),
  getCoordinates,
};
