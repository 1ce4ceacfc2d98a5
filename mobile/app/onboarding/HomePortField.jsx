import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Field, isFreeTextLocation } from '../../components/form';
import DeviceLocationNote from '../../components/form/DeviceLocationNote';
import InputFrame from '../../components/form/InputFrame';
import LocationOptions from '../../components/form/LocationOptions';
import { findPortsByName } from '../../components/form/locations';
import { useDeviceLocation } from '../../components/form/useDeviceLocation';
import Icon from '../../components/Icon';
import TextButton from '../../components/TextButton';
import TextInput from '../../components/TextInput';
import { MAX_SHORT_TEXT_LENGTH } from '../../config/limits';
import { createStyles } from '../../context/ThemeContext';
import { useCatalog } from '../catalog/queries';

const VISIBLE_PORT_COUNT = 3;

/**
 * A location picker that lists its ports in the form instead of in a sheet.
 *
 * @param {{control: import('react-hook-form').Control, name: string, label: string}} props
 */
export default function HomePortField({ control, name, label }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name });
  const { ports } = useCatalog();
  const [query, setQuery] = useState('');

  function handleChangeQuery(text) {
    setQuery(text);
    const namedPorts = findPortsByName(ports, text);
    if (text !== '') field.onChange(namedPorts.length === 1 ? { portCode: namedPorts[0].code } : null);
  }

  function handleChange(location) {
    field.onChange(location);
    setQuery('');
    Keyboard.dismiss();
  }

  const { status, locateDevice } = useDeviceLocation(handleChange);
  return (
    <Field
      label={label}
      error={fieldState.error?.message}
      hint={isFreeTextLocation(field.value) ? t('form.location.freeTextWarning') : undefined}
    >
      <InputFrame invalid={fieldState.invalid} style={styles.frame}>
        <View style={styles.searchRow}>
          <Icon name="search-outline" />
          <TextInput
            role="searchbox"
            aria-label={t('form.location.search')}
            placeholder={t('form.location.search')}
            autoCorrect={false}
            maxLength={MAX_SHORT_TEXT_LENGTH}
            value={query}
            onChangeText={handleChangeQuery}
            style={styles.input}
          />
          {query === '' ? (
            <TextButton
              icon="navigate-outline"
              label={t(status === 'locating' ? 'form.location.locating' : 'form.location.useDevice')}
              disabled={status === 'locating'}
              onPress={locateDevice}
              style={styles.deviceButton}
            />
          ) : null}
        </View>
        <LocationOptions
          query={query}
          limit={VISIBLE_PORT_COUNT}
          value={field.value}
          onChange={handleChange}
          rowStyle={styles.option}
        />
      </InputFrame>
      <DeviceLocationNote status={status} />
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flexDirection: 'column', alignItems: 'stretch', gap: 0, paddingHorizontal: 0, overflow: 'hidden' },
  searchRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: 6,
  },
  input: { flex: 1, minWidth: 96, minHeight: 48, marginLeft: 10, fontSize: 15 },
  deviceButton: { marginLeft: -8 },
  option: { paddingHorizontal: 14, borderTopWidth: 1, borderTopColor: colors.border },
}));
