import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import AccountSection from './AccountSection';
import PreferencesSection from './PreferencesSection';
import PrivacySection from './PrivacySection';
import SignOutButton from './SignOutButton';
import SupportSection from './SupportSection';

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll header={<Header title={t('settings.title')} />}>
      <AccountSection />
      <PreferencesSection />
      <PrivacySection />
      <SupportSection />
      <SignOutButton />
      <Text variant="meta" color="textTertiary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
