import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Sheet from '../../components/Sheet';
import { buildSearchParams, getApplicableFilters } from './filters';
import { useResultCount } from './queries';
import { getClearedFilters, SECTION_NAMES, SECTIONS } from './sections';
import { useViewerPort } from './useSearch';

/**
 * Edits a copy of the filters, which the main button applies. Mount it to open it.
 *
 * @param {object} props
 * @param {import('./useSearch').Search} props.search
 * @param {keyof typeof SECTIONS} [props.sectionName] Shows only this section.
 * @param {React.ComponentType} [props.AlertSwitch] Follows the sections, and receives the edited `search`.
 * @param {() => void} props.onClose
 */
export default function FiltersSheet({ search, sectionName, AlertSwitch, onClose }) {
  const { t } = useTranslation();
  const { kind } = search;
  const [changes, setChanges] = useState({});
  const filters = getApplicableFilters({ ...search.filters, ...changes }, useViewerPort());
  const { data: result, isPaused } = useResultCount(kind, buildSearchParams(filters, search.text));
  const sectionNames = sectionName ? [sectionName] : SECTION_NAMES[kind];

  function addChanges(newChanges) {
    setChanges((previousChanges) => ({ ...previousChanges, ...newChanges }));
  }

  function handleApply() {
    search.updateFilters(changes);
    onClose();
  }

  const applyLabel =
    result && !isPaused
      ? t(`search.${kind}.${result.capped ? 'showCapped' : 'show'}`, { count: result.count })
      : t('search.showResults');
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t(sectionName ? 'common.clear' : 'search.clearAll')}
        onPress={() => addChanges(getClearedFilters(sectionNames))}
      />
      <Button label={applyLabel} onPress={handleApply} />
    </ButtonRow>
  );

  return (
    <Sheet
      visible
      onClose={onClose}
      title={t('search.filters')}
      footer={footer}
      contentStyle={styles.content}
    >
      {sectionNames.map((name) => {
        const { Component } = SECTIONS[name];
        return <Component key={name} name={name} kind={kind} filters={filters} onChange={addChanges} />;
      })}
      {AlertSwitch ? (
        <AlertSwitch search={{ filters, text: search.text, updateFilters: addChanges }} />
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20 },
});
