import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { CatalogSheet, Field, toggleValue } from '../../../components/form';
import { MAX_SEARCH_TAG_COUNT } from '../../../config/limits';
import { useCatalog } from '../../catalog/queries';

const COMMON_CODES = {
  roles: ['deckhand', 'tender_driver', 'bosun', 'steward', 'engineer', 'chef'],
  licenses: ['stcw', 'eng1', 'powerboat_2', 'tender'],
};
const LICENSE_CATALOG_KINDS = { jobs: 'licenses', crew: 'certificates' };

/**
 * Roles or licenses: the common ones as chips, and the whole catalog in a sheet.
 *
 * @param {import('.').SectionProps} props
 */
export default function TagsSection({ name, kind, filters, onChange }) {
  const { t } = useTranslation();
  const { getRoleLabel, getLicenseLabel } = useCatalog();
  const [isCatalogOpen, setIsCatalogOpen] = useState(false);
  const selectedCodes = filters[name];
  const getLabel = name === 'roles' ? getRoleLabel : getLicenseLabel;

  return (
    <Field
      label={t(`search.sections.${name}`)}
      action={{ label: t(`search.moreTags.${name}`), onPress: () => setIsCatalogOpen(true) }}
    >
      <ChipRow>
        {[...new Set([...COMMON_CODES[name], ...selectedCodes])].map((code) => (
          <Chip
            key={code}
            role="checkbox"
            label={getLabel(code)}
            selected={selectedCodes.includes(code)}
            disabled={selectedCodes.length >= MAX_SEARCH_TAG_COUNT && !selectedCodes.includes(code)}
            onPress={() => onChange({ [name]: toggleValue(selectedCodes, code) })}
          />
        ))}
      </ChipRow>
      <CatalogSheet
        multiple
        visible={isCatalogOpen}
        onClose={() => setIsCatalogOpen(false)}
        title={t(`search.moreTags.${name}`)}
        kind={name === 'roles' ? 'roles' : LICENSE_CATALOG_KINDS[kind]}
        max={MAX_SEARCH_TAG_COUNT}
        value={selectedCodes}
        onChange={(codes) => onChange({ [name]: codes })}
      />
    </Field>
  );
}
