import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { Field, OptionSheet, PickerButton } from '../../components/form';
import IconTile from '../../components/IconTile';
import Note from '../../components/Note';
import OrganizationThumbnail from '../../components/OrganizationThumbnail';
import { formatOrganizationType } from './formatOrganizationType';
import NewOrganizationSheet from './NewOrganizationSheet';
import { useManagedOrganizations } from './queries';

/**
 * Picks one of the user's vessels or companies, or creates one in a sheet. The value is its id, or null.
 *
 * @param {import('../../components/form/Field').FieldProps} props `label` defaults to "Vessel or company".
 */
export default function OrganizationField({ control, name, label, ...fieldProps }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const query = useManagedOrganizations();
  const [openSheet, setOpenSheet] = useState(null);
  const fieldLabel = label ?? t('organizations.field.label');
  const organizations = query.data?.items ?? [];
  const selectedOrganization = organizations.find(({ id }) => id === field.value);

  const options = [
    ...organizations.map((organization) => ({
      value: organization.id,
      label: organization.name,
      description: formatOrganizationType(organization),
      leading: <OrganizationThumbnail organization={organization} size={40} />,
    })),
    {
      value: null,
      label: t('organizations.field.none'),
      leading: <IconTile icon="person-outline" tone="neutral" size={40} />,
    },
  ];

  const footer = (
    <>
      {query.isError ? (
        <Note tone="warning" action={{ label: t('common.retry'), onPress: () => query.refetch() }}>
          {t('organizations.field.loadFailed')}
        </Note>
      ) : null}
      <Button
        variant="secondary"
        icon="add"
        label={t('organizations.field.add')}
        onPress={() => setOpenSheet('new')}
      />
    </>
  );

  return (
    <Field label={fieldLabel} error={fieldState.error?.message} {...fieldProps}>
      <PickerButton
        icon={selectedOrganization?.kind === 'company' ? 'business-outline' : 'boat-outline'}
        label={fieldLabel}
        value={selectedOrganization?.name}
        placeholder={t('organizations.field.placeholder')}
        invalid={fieldState.invalid}
        onPress={() => setOpenSheet(query.isSuccess && organizations.length === 0 ? 'new' : 'options')}
      />
      <OptionSheet
        visible={openSheet === 'options'}
        onClose={() => setOpenSheet(null)}
        title={fieldLabel}
        options={options}
        value={field.value}
        onChange={field.onChange}
        footer={footer}
      />
      {openSheet === 'new' ? (
        <NewOrganizationSheet onCreated={({ id }) => field.onChange(id)} onClose={() => setOpenSheet(null)} />
      ) : null}
    </Field>
  );
}
