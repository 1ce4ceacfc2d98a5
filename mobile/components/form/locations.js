import i18n from '../../locales';
import { normalizeSearchText } from '../../utils/searchEntries';

/** @typedef {{ portCode: string } | { lat: number, lng: number, name: string } | { name: string }} LocationInput */

/**
 * Converts a location in an API response to the value of a `LocationField`. A response that withholds its
 * coordinates gives a value for display only, which must not be sent back.
 *
 * @param {{ name: string, portCode: string | null, lat?: number, lng?: number, hasCoordinates?: boolean } | null} location
 * @returns {LocationInput | null}
 */
export function createLocationInput(location) {
  if (!location) return null;
  const { portCode, name, lat, lng, hasCoordinates } = location;
  if (portCode) return { portCode };
  if (typeof lat === 'number') return { lat, lng, name };
  return hasCoordinates ? { name, hasCoordinates } : { name };
}

/** @param {LocationInput | null} location */
export function isFreeTextLocation(location) {
  return Boolean(location) && !location.portCode && !location.hasCoordinates && location.lat === undefined;
}

/** Returns the display text of a location input, such as "Palma, Spain". */
export function formatLocationInput(location, catalog) {
  const port = catalog.getPort(location.portCode);
  return port
    ? i18n.t('form.location.withCountry', { name: port.name, country: port.country })
    : location.name;
}

export function listPortNames(port) {
  return [port.name, ...port.synonyms, `${port.name} ${port.country}`];
}

/** Returns the ports that `text` names in full, such as "antibes" or "Antibes, France". */
export function findPortsByName(ports, text) {
  const normalizedText = normalizeSearchText(text);
  return ports.filter((port) => listPortNames(port).map(normalizeSearchText).includes(normalizedText));
}
