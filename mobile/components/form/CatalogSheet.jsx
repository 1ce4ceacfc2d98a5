import { useTranslation } from 'react-i18next';

import OptionSheet from './OptionSheet';
import { useCatalogOptions } from './useCatalogOptions';

/**
 * An `OptionSheet` of catalog codes, searchable by label and synonym.
 *
 * @param {{kind: import('./useCatalogOptions').CatalogKind}} props Other props go to `OptionSheet`.
 */
export default function CatalogSheet({ kind, ...sheetProps }) {
  const { t } = useTranslation();
  const options = useCatalogOptions(kind);
  return (
    <OptionSheet options={options} searchPlaceholder={t(`form.catalog.search.${kind}`)} {...sheetProps} />
  );
}
