import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { Field, TextField, toggleValue } from '../../components/form';
import TextButton from '../../components/TextButton';
import { MAX_ROLE_COUNT } from './schemas';

/**
 * Edits the `roles` array. `newRole` holds the text that has not been added yet.
 *
 * @param {{form: import('react-hook-form').UseFormReturn}} props
 */
export default function RolesField({ form }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: 'roles' });
  const roles = field.value;

  async function addRole() {
    const role = form.getValues('newRole').trim();
    if (role === '' || !(await form.trigger('newRole'))) return;
    field.onChange([...new Set([...roles, role])]);
    form.resetField('newRole');
  }

  return (
    <>
      <Field label={t('sites.editor.roles')} error={fieldState.error?.message}>
        <ChipRow>
          {roles.map((role) => (
            <Chip
              key={role}
              removable
              label={role}
              onPress={() => field.onChange(toggleValue(roles, role))}
            />
          ))}
        </ChipRow>
      </Field>
      {roles.length < MAX_ROLE_COUNT ? (
        <TextField
          control={form.control}
          name="newRole"
          label={t('sites.editor.newRole')}
          placeholder={t('sites.editor.newRolePlaceholder')}
          onSubmitEditing={addRole}
          trailing={
            <TextButton label={t('common.add')} aria-label={t('sites.editor.addRole')} onPress={addRole} />
          }
        />
      ) : null}
    </>
  );
}
