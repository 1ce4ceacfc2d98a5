import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../app/catalog/queries';
import { searchEntries } from '../../utils/searchEntries';
import { findPortsByName, listPortNames } from './locations';
import NoOptions from './NoOptions';
import OptionRow from './OptionRow';

const HUB_PORT_CODES = ['antibes', 'palma', 'fort_lauderdale', 'barcelona', 'monaco', 'genoa', 'southampton'];

function getLocationKey(location) {
  return location?.portCode ? `port:${location.portCode}` : location?.name;
}

function listSuggestions(catalog, value) {
  const hubs = HUB_PORT_CODES.filter(catalog.getPort).map((portCode) => ({ portCode }));
  const isAmongFirstHubs = HUB_PORT_CODES.slice(0, 3).includes(value?.portCode);
  if (!value || isAmongFirstHubs) return hubs;
  return [value, ...hubs.filter(({ portCode }) => portCode !== value.portCode)];
}

/**
 * The ports that match `query`, followed by `query` itself as free text. Without a query, the main hubs.
 *
 * @param {object} props
 * @param {string} props.query
 * @param {number} props.limit The largest number of ports.
 * @param {import('./locations').LocationInput | null} props.value
 * @param {(location: import('./locations').LocationInput) => void} props.onChange
 * @param {boolean} [props.allowFreeText]
 * @param {object} [props.rowStyle]
 */
export default function LocationOptions({ query, limit, value, onChange, allowFreeText = true, rowStyle }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const name = query.trim();
  const ports = name
    ? searchEntries(catalog.ports, name, (port) => [...listPortNames(port), port.country])
    : [];
  const locations = name ? ports.map((port) => ({ portCode: port.code })) : listSuggestions(catalog, value);
  const isPortName = findPortsByName(ports, name).length > 0;

  return (
    <>
      {locations.slice(0, limit).map((location) => {
        const port = catalog.getPort(location.portCode);
        return (
          <OptionRow
            key={getLocationKey(location)}
            option={{ icon: 'location-outline', label: port?.name ?? location.name, detail: port?.country }}
            selected={getLocationKey(location) === getLocationKey(value)}
            onPress={() => onChange(location)}
            style={rowStyle}
          />
        );
      })}
      {name && !isPortName && allowFreeText ? (
        <OptionRow
          option={{ icon: 'create-outline', label: t('form.location.useText', { name }) }}
          selected={false}
          onPress={() => onChange({ name })}
          style={rowStyle}
        />
      ) : null}
      {locations.length === 0 && !allowFreeText ? <NoOptions query={name} /> : null}
    </>
  );
}
