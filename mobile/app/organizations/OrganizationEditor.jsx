import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import {
  applyServerErrors,
  Field,
  FormError,
  useDiscardGuard,
  useFormDraft,
  useValidatedForm,
} from '../../components/form';
import OrganizationHero from '../../components/OrganizationHero';
import Screen from '../../components/Screen';
import { createStyles } from '../../context/ThemeContext';
import PhotoButtons from '../profiles/PhotoButtons';
import { getOrganizationValues, organizationSchema } from './organizationForm';
import OrganizationFormFields from './OrganizationFormFields';
import { useSetOrganizationPhoto, useUpdateOrganization } from './queries';

/** @param {{organization: import('../../services/api/schema').OrganizationDetail, header: React.ReactElement}} props */
export default function OrganizationEditor({ organization, header }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const updateOrganization = useUpdateOrganization(organization.id);
  const setPhoto = useSetOrganizationPhoto(organization.id);
  const form = useValidatedForm(organizationSchema, getOrganizationValues(organization));
  const clearDraft = useFormDraft(`organization.${organization.id}`, form);
  const disableGuard = useDiscardGuard(form.formState.isDirty, clearDraft);

  const handleSave = form.handleSubmit(async (details) => {
    try {
      await updateOrganization.mutateAsync(details);
      clearDraft();
      disableGuard();
      navigation.goBack();
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  const footer = (
    <>
      <FormError summary control={form.control} />
      <Button label={t('common.save')} loading={form.formState.isSubmitting} onPress={handleSave} />
    </>
  );

  return (
    <Screen scroll background="surface" header={header} footer={footer}>
      <Field label={t('organizations.edit.photo')} hint={t('organizations.edit.photoHint')}>
        <OrganizationHero organization={organization} style={styles.cover} />
        <PhotoButtons hasPhoto={Boolean(organization.photoUrl)} mutation={setPhoto} />
      </Field>
      <OrganizationFormFields control={form.control} />
    </Screen>
  );
}

const useStyles = createStyles(({ radii }) => ({
  cover: { width: '100%', aspectRatio: 2, marginBottom: 2, borderRadius: radii.card },
}));
