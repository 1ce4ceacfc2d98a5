import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../app/catalog/queries';

/**
 * `licenses` can be required by a job. `certificates` can be shown on a profile and searched for, so they
 * leave out visas. `documents` can be uploaded as a credential, so they add IDs.
 *
 * @typedef {'roles' | 'licenses' | 'certificates' | 'documents'} CatalogKind
 */

const EXCLUDED_GROUPS = { licenses: ['id'], certificates: ['id', 'visa'], documents: [] };

/**
 * @param {CatalogKind} kind
 * @returns {import('./OptionRow').Option[]}
 */
export function useCatalogOptions(kind) {
  const { t } = useTranslation();
  const { roles, licenses } = useCatalog();
  const entries =
    kind === 'roles' ? roles : licenses.filter(({ group }) => !EXCLUDED_GROUPS[kind].includes(group));
  return entries.map(({ code, label, synonyms, department, group }) => ({
    value: code,
    label,
    synonyms,
    group: t(`form.catalog.groups.${department ?? group}`),
  }));
}
