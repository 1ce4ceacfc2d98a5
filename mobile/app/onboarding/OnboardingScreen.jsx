import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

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
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';
import HomePortField from './HomePortField';
import LeaveSheet from './LeaveSheet';
import ModeField from './ModeField';
import OnboardingHeader from './OnboardingHeader';
import PrimaryRoleField from './PrimaryRoleField';
import { useCreateProfile } from './queries';
import ReferralCodeField from './ReferralCodeField';
import TermsSheet from './TermsSheet';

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
});

export default function OnboardingScreen() {
  const { t } = useTranslation();
  const createProfile = useCreateProfile();
  const form = useValidatedForm(schema, DEFAULT_VALUES);
  const { control } = form;
  const clearDraft = useFormDraft('onboarding', form);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const handleContinue = form.handleSubmit(async (values) => {
    if (!values.acceptedTerms) {
      setOpenSheet('terms');
      return;
    }
    try {
      await createProfile.mutateAsync({
        ...values,
        referralCode: values.referralCode || null,
        timeZone: getDeviceTimeZone(),
      });
      clearDraft();
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  function handleAcceptTerms() {
    closeSheet();
    form.setValue('acceptedTerms', true);
    handleContinue();
  }

  return (
    <Screen
      scroll
      background="surface"
      header={
        <OnboardingHeader
          step={1}
          title={t('onboarding.title')}
          onLeadingPress={() => setOpenSheet('leave')}
        />
      }
      footer={
        <>
          {/* The summary would cover the message of the last field. */}
          <FormError summary={!form.formState.errors.referralCode} control={control} />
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
      <TermsSheet visible={openSheet === 'terms'} onAccept={handleAcceptTerms} onClose={closeSheet} />
      <LeaveSheet visible={openSheet === 'leave'} onClose={closeSheet} />
    </Screen>
  );
}
