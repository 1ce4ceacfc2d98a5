import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { applyServerErrors, FormError, useGuardedClose, useValidatedForm } from '../../components/form';
import Sheet from '../../components/Sheet';
import { DEFAULT_ORGANIZATION_VALUES, organizationSchema } from './organizationForm';
import OrganizationFormFields from './OrganizationFormFields';
import { useCreateOrganization } from './queries';

/**
 * Mount it to open it, so that each use starts with an empty form.
 *
 * @param {object} props
 * @param {(organization: import('../../services/api/schema').OrganizationSummary) => void} props.onCreated
 * @param {() => void} props.onClose
 */
export default function NewOrganizationSheet({ onCreated, onClose }) {
  const { t } = useTranslation();
  const createOrganization = useCreateOrganization();
  const form = useValidatedForm(organizationSchema, DEFAULT_ORGANIZATION_VALUES);
  const { isDirty, isSubmitting } = form.formState;

  const handleSave = form.handleSubmit(async (details) => {
    try {
      onCreated(await createOrganization.mutateAsync(details));
      onClose();
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  const handleClose = useGuardedClose(isDirty, onClose);

  const footer = (
    <>
      <FormError control={form.control} />
      <Button label={t('common.add')} loading={isSubmitting} onPress={handleSave} />
    </>
  );

  return (
    <Sheet visible onClose={handleClose} title={t('organizations.field.add')} footer={footer}>
      <OrganizationFormFields control={form.control} />
    </Sheet>
  );
}
