import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { createStyles } from '../../context/ThemeContext';
import { searchEntries } from '../../utils/searchEntries';
import Button from '../Button';
import SearchField from '../SearchField';
import Sheet from '../Sheet';
import Text from '../Text';
import FieldMessage from './FieldMessage';
import NoOptions from './NoOptions';
import OptionRow from './OptionRow';
import { toggleValue } from './selection';

const MAX_UNSEARCHABLE_OPTION_COUNT = 10;

function getOptionTerms({ label, description = '', synonyms = [] }) {
  return [label, description, ...synonyms];
}

/**
 * A sheet with a list of options. A long list gets a search box. A single choice closes the sheet.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {import('./OptionRow').Option[]} props.options
 * @param {*} props.value An array with `multiple`.
 * @param {(value: *) => void} props.onChange
 * @param {boolean} [props.multiple]
 * @param {number} [props.max] The largest selection with `multiple`.
 * @param {string} [props.searchPlaceholder]
 * @param {React.ReactNode} [props.footer] For a single choice, such as an "Add" button.
 */
export default function OptionSheet({
  visible,
  onClose,
  title,
  options,
  value,
  onChange,
  multiple = false,
  max = Infinity,
  searchPlaceholder,
  footer,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const isSearchable = Boolean(searchPlaceholder) || options.length > MAX_UNSEARCHABLE_OPTION_COUNT;
  const matches = searchEntries(options, query, getOptionTerms);

  function handleClose() {
    setQuery('');
    onClose();
  }

  function handleSelect(option) {
    if (!multiple) {
      onChange(option.value);
      handleClose();
    } else if (value.length < max || value.includes(option.value)) {
      onChange(toggleValue(value, option.value));
    }
  }

  function renderOption({ item: option, index }) {
    const startsGroup = query === '' && option.group && option.group !== matches[index - 1]?.group;
    return (
      <>
        {startsGroup ? (
          <Text role="heading" variant="label" color="textTertiary" style={styles.group}>
            {option.group}
          </Text>
        ) : null}
        <OptionRow
          option={option}
          multiple={multiple}
          selected={multiple ? value.includes(option.value) : value === option.value}
          onPress={() => handleSelect(option)}
        />
      </>
    );
  }

  const searchField = (
    <SearchField value={query} onChangeText={setQuery} placeholder={searchPlaceholder ?? t('form.search')} />
  );
  const doneFooter = multiple ? (
    <>
      {value.length >= max ? <FieldMessage hint={t('form.tooMany', { limit: max })} /> : null}
      <Button label={t('common.done')} onPress={handleClose} />
    </>
  ) : null;

  return (
    <Sheet
      visible={visible}
      onClose={handleClose}
      title={title}
      scroll={false}
      fullHeight={isSearchable}
      header={isSearchable ? searchField : null}
      footer={doneFooter ?? footer}
    >
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<NoOptions query={query} />}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { paddingBottom: 8 },
  group: { paddingTop: 14, paddingBottom: 4, paddingHorizontal: spacing.gutter },
}));
