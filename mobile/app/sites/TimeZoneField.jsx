import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components/form';
import { useCatalog } from '../catalog/queries';

function createOptions(ports, currentTimeZone) {
  const timeZones = new Set([currentTimeZone, 'UTC', ...ports.map((port) => port.timeZone)].filter(Boolean));
  return [...timeZones].sort().map((timeZone) => ({
    value: timeZone,
    label: timeZone.replaceAll('_', ' '),
    synonyms: ports.filter((port) => port.timeZone === timeZone).map((port) => port.name),
  }));
}

/**
 * Picks `timeZone` from the zones of the catalog's ports. The search also matches a port's name.
 *
 * @param {{control: import('react-hook-form').Control}} props
 */
export default function TimeZoneField({ control }) {
  const { t } = useTranslation();
  const { ports } = useCatalog();
  const timeZone = useWatch({ control, name: 'timeZone' });
  const options = useMemo(() => createOptions(ports, timeZone), [ports, timeZone]);
  return (
    <SelectField
      control={control}
      name="timeZone"
      icon="time-outline"
      label={t('sites.editor.timeZone')}
      hint={t('sites.editor.timeZoneHint')}
      searchPlaceholder={t('sites.editor.timeZoneSearch')}
      options={options}
    />
  );
}
