import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import {
  applyServerErrors,
  createIntegerRule,
  createLocationInput,
  createMessage,
  locationRule,
  longTextRule,
  shortTextRule,
  tagsRule,
  useDiscardGuard,
  useFormDraft,
  useValidatedForm,
} from '../../../components/form';
import { MAX_EXPERIENCE_YEARS } from '../../../config/limits';
import { useConfirm, useToast } from '../../../context/OverlayContext';
import { useCurrentUser } from '../../auth/queries';
import { useUpdateProfile } from '../queries';

const schema = object({
  name: shortTextRule.required(createMessage('onboarding.nameRequired')),
  headline: shortTextRule,
  roles: tagsRule.min(1, createMessage('profiles.editor.roleRequired')),
  experienceYears: createIntegerRule(0, MAX_EXPERIENCE_YEARS),
  licenseTags: tagsRule,
  bio: longTextRule,
  homePort: locationRule.required(),
  currentPort: locationRule,
});

function getFormValues(profile) {
  const { name, headline, roles, experienceYears, licenseTags, bio, earlierVessels } = profile;
  const homePort = createLocationInput(profile.homePort);
  const currentPort = createLocationInput(profile.currentPort);
  return { name, headline, roles, experienceYears, licenseTags, bio, earlierVessels, homePort, currentPort };
}

/** The form of the Details tab. `saveDetails` closes the editor, or returns to that tab to show an error. */
export function useDetailsForm() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { profile } = useCurrentUser();
  const updateProfile = useUpdateProfile({ showErrorToast: false, playHaptic: true });
  const form = useValidatedForm(schema, getFormValues(profile));
  const clearDraft = useFormDraft('profile', form);
  const disableGuard = useDiscardGuard(form.formState.isDirty, clearDraft);

  function showDetailsTab() {
    navigation.setParams({ tab: 'details' });
  }

  function confirmNameChange() {
    return confirm({
      title: t('profiles.editor.nameChange.title'),
      message: t('profiles.editor.nameChange.message'),
      confirmLabel: t('profiles.editor.nameChange.confirm'),
    });
  }

  async function saveValues(values) {
    // Only changes are sent: a saved device location comes back without its coordinates.
    const changes = Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(form.formState.defaultValues[name]),
    );
    if (profile.verified && values.name !== profile.name && !(await confirmNameChange())) return;

    if (changes.length > 0) {
      try {
        await updateProfile.mutateAsync(Object.fromEntries(changes));
      } catch (error) {
        applyServerErrors(form, error);
        showDetailsTab();
        return;
      }
      showToast(t('profiles.editor.saved'), { tone: 'success' });
    }
    clearDraft();
    disableGuard();
    navigation.goBack();
  }

  return {
    control: form.control,
    hasErrors: Object.keys(form.formState.errors).length > 0,
    isSaving: updateProfile.isPending,
    saveDetails: form.handleSubmit(saveValues, showDetailsTab),
  };
}
