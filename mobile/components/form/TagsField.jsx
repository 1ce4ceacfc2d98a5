import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../app/catalog/queries';
import { MAX_TAG_COUNT } from '../../config/limits';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import CatalogSheet from './CatalogSheet';
import Field from './Field';
import { toggleValue } from './selection';

/**
 * An array of catalog codes, as removable tags.
 *
 * @param {import('./Field').FieldProps} props
 * @param {import('./useCatalogOptions').CatalogKind} props.kind
 * @param {number} [props.max]
 */
export default function TagsField({ control, name, kind, max = MAX_TAG_COUNT, ...fieldProps }) {
  const { t } = useTranslation();
  const { getRoleLabel, getLicenseLabel } = useCatalog();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const getLabel = kind === 'roles' ? getRoleLabel : getLicenseLabel;

  return (
    <Field error={fieldState.error?.message} {...fieldProps}>
      <ChipRow>
        {field.value.map((code) => (
          <Chip
            key={code}
            removable
            label={getLabel(code)}
            onPress={() => field.onChange(toggleValue(field.value, code))}
          />
        ))}
        <Chip
          icon="add"
          label={t('common.add')}
          aria-label={t('form.addTo', { label: fieldProps.label })}
          onPress={() => setIsOpen(true)}
        />
      </ChipRow>
      <CatalogSheet
        multiple
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        kind={kind}
        max={max}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
