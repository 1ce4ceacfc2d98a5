import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CatalogSheet, ChoiceField } from '../../components/form';
import { useCatalog } from '../catalog/queries';

const COMMON_ROLE_CODES = ['deckhand', 'steward', 'chef', 'engineer', 'captain'];

/** @param {{control: import('react-hook-form').Control, name: string, label: string}} props */
export default function PrimaryRoleField({ control, name, label }) {
  const { t } = useTranslation();
  const { getRoleLabel } = useCatalog();
  const { field } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const isOtherRole = field.value !== '' && !COMMON_ROLE_CODES.includes(field.value);
  const codes = isOtherRole ? [field.value, ...COMMON_ROLE_CODES] : COMMON_ROLE_CODES;

  return (
    <>
      {/* A new key scrolls the row back to its start, where a role from the sheet is inserted. */}
      <ChoiceField
        key={codes[0]}
        scroll
        control={control}
        name={name}
        label={label}
        options={codes.map((code) => ({ value: code, label: getRoleLabel(code) }))}
        action={{ label: t('onboarding.moreRoles'), onPress: () => setIsOpen(true) }}
      />
      <CatalogSheet
        kind="roles"
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
