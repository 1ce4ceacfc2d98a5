import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { OptionSheet } from '../../components/form';
import ExpectedVisitorsChip from './ExpectedVisitorsChip';
import { useVisitorFilterOptions } from './queries';

const OPTION_KEYS = { company: 'companies', service: 'services', document: 'documentTypes' };
const TOGGLE_NAMES = ['expired', 'archived'];

/** @param {{site: import('../../services/api/schema').SiteDetail, filters: object, onChange: (filters: object) => void}} props */
export default function VisitorFilterChips({ site, filters, onChange }) {
  const { t } = useTranslation();
  const { data: options } = useVisitorFilterOptions(site.id);
  const [openFilterName, setOpenFilterName] = useState(null);
  const setFilter = (name, value) => onChange({ ...filters, [name]: value });

  return (
    <>
      <ChipRow scroll>
        <Chip
          label={
            options
              ? t('sites.filters.allWithCount', { count: options.visitorCount })
              : t('sites.filters.all')
          }
          selected={!Object.values(filters).some(Boolean)}
          onPress={() => onChange({})}
        />
        <ExpectedVisitorsChip site={site} />
        {Object.keys(OPTION_KEYS).map((name) =>
          filters[name] ? (
            <Chip key={name} selected removable label={filters[name]} onPress={() => setFilter(name, null)} />
          ) : (
            <Chip
              key={name}
              dropdown
              label={t(`sites.filters.${name}`)}
              onPress={() => setOpenFilterName(name)}
            />
          ),
        )}
        {TOGGLE_NAMES.map((name) => (
          <Chip
            key={name}
            role="checkbox"
            label={t(`sites.filters.${name}`)}
            selected={Boolean(filters[name])}
            onPress={() => setFilter(name, !filters[name])}
          />
        ))}
      </ChipRow>
      {openFilterName ? (
        <OptionSheet
          visible
          onClose={() => setOpenFilterName(null)}
          title={t(`sites.filters.${openFilterName}`)}
          options={(options?.[OPTION_KEYS[openFilterName]] ?? []).map((value) => ({ value, label: value }))}
          value={null}
          onChange={(value) => setFilter(openFilterName, value)}
        />
      ) : null}
    </>
  );
}
