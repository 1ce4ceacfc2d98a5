import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import { FormError } from '../../../components/form';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import TabStrip from '../../../components/TabStrip';
import TextButton from '../../../components/TextButton';
import CredentialsTab from '../../credentials/CredentialsTab';
import OnboardingHeader from '../../onboarding/OnboardingHeader';
import AvailabilityTab from './AvailabilityTab';
import DetailsFields from './DetailsFields';
import { useDetailsForm } from './useDetailsForm';

const TABS = ['details', 'credentials', 'availability'];

/** Route params: `tab`, and `isOnboarding` to show the details alone as the last onboarding step. */
export default function EditProfileScreen({ navigation, route }) {
  const { tab = 'details', isOnboarding = false } = route.params ?? {};
  const { t } = useTranslation();
  const { control, hasErrors, isSaving, saveDetails } = useDetailsForm();
  const formError = hasErrors ? <FormError summary control={control} /> : null;

  if (isOnboarding) {
    const footer = (
      <>
        {formError}
        <ButtonRow>
          <Button variant="secondary" label={t('profiles.editor.skip')} onPress={() => navigation.goBack()} />
          <Button label={t('profiles.editor.finish')} loading={isSaving} onPress={saveDetails} />
        </ButtonRow>
      </>
    );
    return (
      <Screen
        scroll
        background="surface"
        header={<OnboardingHeader step={2} leading={null} title={t('profiles.editor.onboardingTitle')} />}
        footer={footer}
      >
        <DetailsFields isOnboarding control={control} />
      </Screen>
    );
  }

  const header = (
    <Header
      title={t('profiles.editor.title')}
      actions={
        <TextButton
          label={t(isSaving ? 'profiles.editor.saving' : 'common.save')}
          disabled={isSaving}
          onPress={saveDetails}
        />
      }
      tabs={
        <TabStrip
          options={TABS.map((value) => ({ value, label: t(`profiles.editor.tabs.${value}`) }))}
          value={tab}
          onChange={(newTab) => navigation.setParams({ tab: newTab })}
        />
      }
    />
  );
  if (tab === 'credentials') return <CredentialsTab header={header} />;
  if (tab === 'availability') return <AvailabilityTab header={header} />;
  return (
    <Screen scroll background="surface" header={header} footer={formError}>
      <DetailsFields control={control} />
    </Screen>
  );
}
