import { useTranslation } from 'react-i18next';

import { toggleValue } from '../../components/form';
import { useFormatDistance } from '../../stores/preferences';
import { formatDateRange } from '../../utils/dates';
import { useCatalog } from '../catalog/queries';
import { getClearedFilters } from './sections';
import { useOriginName } from './useSearch';

/**
 * Describes each active filter as a chip. Applying its `removal` to the filters removes it.
 *
 * @param {import('../../stores/filters').Filters} filters
 * @returns {{sectionName: string, label: string, icon?: string, removal: object}[]}
 */
export function useActiveFilterChips(filters) {
  const { t } = useTranslation();
  const { getRoleLabel, getLicenseLabel } = useCatalog();
  const formatDistance = useFormatDistance();
  const { origin, radiusKm, minExperience, dates, verified } = filters;
  const port = useOriginName(origin);

  function createChip(sectionName, label, icon) {
    return { sectionName, label, icon, removal: getClearedFilters([sectionName]) };
  }

  function createListChips(sectionName, getLabel) {
    const codes = filters[sectionName];
    return codes.map((code) => ({
      sectionName,
      label: getLabel(code),
      removal: { [sectionName]: toggleValue(codes, code) },
    }));
  }

  function getDistanceLabel() {
    if (!radiusKm) return t('search.distance.nearest', { port });
    const distance = formatDistance(radiusKm);
    return origin ? t('search.distance.around', { port, distance }) : distance;
  }

  return [
    (origin || radiusKm) && createChip('distance', getDistanceLabel(), 'location-outline'),
    verified && createChip('verified', t('search.sections.verified'), 'shield-checkmark'),
    ...createListChips('types', (type) => t(`jobs.types.${type}`)),
    ...createListChips('roles', getRoleLabel),
    ...createListChips('licenses', getLicenseLabel),
    minExperience && createChip('experience', t('search.years', { count: minExperience })),
    dates && createChip('dates', formatDateRange(dates.start, dates.end), 'calendar-clear-outline'),
  ].filter(Boolean);
}
