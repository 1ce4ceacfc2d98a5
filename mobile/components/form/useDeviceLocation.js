import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../app/catalog/queries';
import { useAdapters } from '../../context/AdaptersContext';

const PORT_RADIUS_KM = 10;
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

function calculateDistanceKm(from, to) {
  const calculateHaversine = (degrees) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeFactor = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine =
    calculateHaversine(to.lat - from.lat) + latitudeFactor * calculateHaversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

function findNearestPort(ports, coordinates) {
  return ports
    .map((port) => ({ port, distanceKm: calculateDistanceKm(coordinates, port) }))
    .reduce((nearest, candidate) => (candidate.distanceKm < nearest.distanceKm ? candidate : nearest));
}

/**
 * Turn the device's position into a location input: the catalog port within 10 km, otherwise the coordinates,
 * named after the nearest port.
 *
 * @param {(location: import('./locations').LocationInput) => void} onLocate
 * @returns {{ status: 'idle' | 'locating' | 'denied' | 'failed', locateDevice: () => Promise<void> }}
 */
export function useDeviceLocation(onLocate) {
  const { t } = useTranslation();
  const { location } = useAdapters();
  const { ports } = useCatalog();
  const [status, setStatus] = useState('idle');

  async function locateDevice() {
    setStatus('locating');
    if ((await location.requestPermission()) !== 'granted') {
      setStatus('denied');
      return;
    }

    const coordinates = await location.getCoordinates().catch(() => null);
    setStatus(coordinates ? 'idle' : 'failed');
    if (!coordinates) return;

    const { port, distanceKm } = findNearestPort(ports, coordinates);
    if (distanceKm <= PORT_RADIUS_KM) onLocate({ portCode: port.code });
    else onLocate({ ...coordinates, name: t('form.location.near', { port: port.name }) });
  }

  return { status, locateDevice };
}
