import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../../context/ThemeContext';
import Button from '../Button';
import ListRow from '../ListRow';
import SearchField from '../SearchField';
import Sheet from '../Sheet';
import DeviceLocationNote from './DeviceLocationNote';
import LocationOptions from './LocationOptions';
import { useDeviceLocation } from './useDeviceLocation';

const MAX_PORT_COUNT = 30;

/**
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onClose
 * @param {string} props.title
 * @param {import('./locations').LocationInput | null} props.value
 * @param {(location: import('./locations').LocationInput | null) => void} props.onChange
 * @param {boolean} [props.allowFreeText] Pass false where coordinates are required.
 * @param {boolean} [props.clearable]
 */
export default function LocationSheet({
  visible,
  onClose,
  title,
  value,
  onChange,
  allowFreeText,
  clearable,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');

  function handleClose() {
    setQuery('');
    onClose();
  }

  function handleChange(location) {
    onChange(location);
    handleClose();
  }

  const { status, locateDevice } = useDeviceLocation(handleChange);
  const clearButton = (
    <Button variant="secondary" label={t('common.clear')} onPress={() => handleChange(null)} />
  );

  return (
    <Sheet
      fullHeight
      visible={visible}
      onClose={handleClose}
      title={title}
      header={<SearchField value={query} onChangeText={setQuery} placeholder={t('form.location.search')} />}
      footer={clearable && value ? clearButton : null}
      contentStyle={styles.content}
    >
      <View style={styles.device}>
        <ListRow
          compact
          icon="navigate-outline"
          titleColor="primaryText"
          title={t(status === 'locating' ? 'form.location.locating' : 'form.location.useDevice')}
          disabled={status === 'locating'}
          onPress={locateDevice}
        />
        <DeviceLocationNote status={status} />
      </View>
      <LocationOptions
        query={query}
        limit={MAX_PORT_COUNT}
        value={value}
        onChange={handleChange}
        allowFreeText={allowFreeText}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 4 },
  device: { paddingHorizontal: spacing.gutter, paddingBottom: 4 },
}));
