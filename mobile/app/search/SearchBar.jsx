import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/IconButton';
import SearchField from '../../components/SearchField';
import { countActiveFilters } from './filters';
import FiltersSheet from './FiltersSheet';

/** @param {{search: import('./useSearch').Search}} props Other props go to `FiltersSheet`. */
export default function SearchBar({ search, ...sheetProps }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const activeCount = countActiveFilters(search.filters);

  return (
    <>
      <SearchField
        value={search.text}
        onChangeText={search.setText}
        placeholder={t(`search.${search.kind}.placeholder`)}
        action={
          <IconButton
            variant="muted"
            icon="options-outline"
            label={t('search.openFilters', { count: activeCount })}
            badgeCount={activeCount}
            badgeTone="primary"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen ? (
        <FiltersSheet search={search} onClose={() => setIsSheetOpen(false)} {...sheetProps} />
      ) : null}
    </>
  );
}
