import { useTranslation } from 'react-i18next';

import MetaItem from '../../components/MetaItem';
import { useFormatDistance } from '../../stores/preferences';

/**
 * Shows "Cannes · 10 km", or only the name when the distance is 0 or unknown.
 *
 * @param {{location: {name: string}, distanceKm: number | null}} props Other props go to `MetaItem`.
 */
export default function LocationMeta({ location, distanceKm, ...metaProps }) {
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const label = distanceKm
    ? t('search.distance.around', { port: location.name, distance: formatDistance(distanceKm) })
    : location.name;
  return <MetaItem icon="location-outline" label={label} {...metaProps} />;
}
