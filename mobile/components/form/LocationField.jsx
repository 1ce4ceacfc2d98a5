import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../app/catalog/queries';
import Field from './Field';
import { formatLocationInput, isFreeTextLocation } from './locations';
import LocationSheet from './LocationSheet';
import PickerButton from './PickerButton';

/**
 * The value is a location input or null. An `optional` location can be cleared.
 *
 * @param {import('./Field').FieldProps} props
 * @param {string} [props.placeholder]
 * @param {boolean} [props.allowFreeText]
 */
export default function LocationField({ control, name, hint, placeholder, allowFreeText, ...fieldProps }) {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field
      error={fieldState.error?.message}
      hint={isFreeTextLocation(field.value) ? t('form.location.freeTextWarning') : hint}
      {...fieldProps}
    >
      <PickerButton
        icon="location-outline"
        label={fieldProps.label}
        value={field.value ? formatLocationInput(field.value, catalog) : null}
        placeholder={placeholder ?? t('form.location.placeholder')}
        invalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <LocationSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        value={field.value}
        onChange={field.onChange}
        allowFreeText={allowFreeText}
        clearable={fieldProps.optional}
      />
    </Field>
  );
}
