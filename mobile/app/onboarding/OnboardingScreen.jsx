import { useTranslation } from 'react-i18next';
import { boolean, object, string } from 'yup';

import Button from '../../components/Button';
import {
  applyServerErrors,
  createMessage,
  FormError,
  locationRule,
  shortTextRule,
  TextField,
  useFormDraft,
  useValidatedForm,
} from '../../components/form';
import Screen from '../../components/Screen';
import { useConfirm } from '../../context/OverlayContext';
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';
import { useSignOut } from '../auth/queries';
import HomePortField from './HomePortField';
import ModeField from './ModeField';
import OnboardingHeader from './OnboardingHeader';
import PrimaryRoleField from './PrimaryRoleField';
import { useCreateProfile } from './queries';
import ReferralCodeField from './ReferralCodeField';
import TermsField from './TermsField';

const DEFAULT_VALUES = {
  name: '',
  role: '',
  homePort: null,
  mode: 'crew',
  referralCode: '',
  acceptedTerms: false,
};

const schema = object({
  name: shortTextRule.required(createMessage('onboarding.nameRequired')),
  role: string().required(createMessage('onboarding.roleRequired')),
  homePort: locationRule.required(createMessage('onboarding.homePortRequired')),
  referralCode: shortTextRule,
  acceptedTerms: boolean().isTrue(createMessage('onboarding.termsRequired')),
});

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOut = useSignOut();
  const createProfile = useCreateProfile();
  const form = useValidatedForm(schema, DEFAULT_VALUES);
  const { control } = form;
  const clearDraft = useFormDraft('onboarding', form);

  const handleContinue = form.handleSubmit((values) =>
    createProfile
      .mutateAsync({
        ...values,
        referralCode: values.referralCode || null,
        timeZone: getDeviceTimeZone(),
      })
      .then(clearDraft, (error) => applyServerErrors(form, error)),
  );

  async function handleBack() {
    const isConfirmed = await confirm({
      title: t('onboarding.leave.title'),
      message: t('onboarding.leave.message'),
      confirmLabel: t('app.signOut'),
    });
    if (isConfirmed) signOut.mutate();
  }

  return (
    <Screen
      scroll
      background="surface"
      header={<OnboardingHeader step={1} title={t('onboarding.title')} onLeadingPress={handleBack} />}
      footer={
        <>
          <FormError summary control={control} />
          <Button label={t('common.continue')} loading={createProfile.isPending} onPress={handleContinue} />
        </>
      }
    >
      <TextField
        control={control}
        name="name"
        label={t('onboarding.name')}
        placeholder={t('onboarding.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
      />
      <PrimaryRoleField control={control} name="role" label={t('onboarding.role')} />
      <HomePortField control={control} name="homePort" label={t('onboarding.homePort')} />
      <ModeField control={control} name="mode" label={t('onboarding.mode')} />
      <ReferralCodeField control={control} name="referralCode" label={t('onboarding.referralCode')} />
      <TermsField control={control} name="acceptedTerms" label={t('onboarding.terms')} />
    </Screen>
  );
}
