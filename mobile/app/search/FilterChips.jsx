import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import DatesSheet from './DatesSheet';
import FiltersSheet from './FiltersSheet';
import { SECTION_NAMES } from './sections';
import { useActiveFilterChips } from './useActiveFilterChips';

/**
 * The active filters, each removable, followed by a chip for each unused section.
 *
 * @param {{search: import('./useSearch').Search}} props
 */
export default function FilterChips({ search }) {
  const { t } = useTranslation();
  const { kind, filters, updateFilters } = search;
  const [openSectionName, setOpenSectionName] = useState(null);
  const activeChips = useActiveFilterChips(filters);
  const unusedSectionNames = SECTION_NAMES[kind].filter(
    (name) => !activeChips.some((chip) => chip.sectionName === name),
  );

  function renderUnusedChip(name) {
    const chipProps =
      name === 'verified'
        ? { icon: 'shield-checkmark-outline', onPress: () => updateFilters({ verified: true }) }
        : { dropdown: true, onPress: () => setOpenSectionName(name) };
    return <Chip key={name} label={t(`search.sections.${name}`)} {...chipProps} />;
  }

  function renderSheet() {
    const closeSheet = () => setOpenSectionName(null);
    if (openSectionName === 'dates') {
      return <DatesSheet kind={kind} dates={filters.dates} onChange={updateFilters} onClose={closeSheet} />;
    }
    return <FiltersSheet search={search} sectionName={openSectionName} onClose={closeSheet} />;
  }

  return (
    <>
      {/* The key scrolls the row back to its start, where a new filter appears. */}
      <ChipRow scroll key={activeChips.length}>
        {activeChips.map(({ sectionName, label, icon, removal }) => (
          <Chip
            key={`${sectionName}:${label}`}
            selected
            removable
            label={label}
            icon={icon}
            onPress={() => updateFilters(removal)}
          />
        ))}
        {unusedSectionNames.map(renderUnusedChip)}
      </ChipRow>
      {openSectionName ? renderSheet() : null}
    </>
  );
}
