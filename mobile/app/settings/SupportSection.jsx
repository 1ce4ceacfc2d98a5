import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useConfigQuery } from '../auth/queries';
import ContactSupportRow from './ContactSupportRow';
import LegalLinkRow from './LegalLinkRow';

export default function SupportSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const config = useConfigQuery().data;
  return (
    <>
      <SectionHeader title={t('settings.support.title')} />
      <Card divided>
        <ListRow
          icon="help-circle-outline"
          title={t('settings.help.title')}
          subtitle={t('settings.help.hint')}
          chevron
          onPress={() => navigation.navigate('Help')}
        />
        {config ? <ContactSupportRow email={config.supportEmail} /> : null}
        <LegalLinkRow name="terms" />
        <LegalLinkRow name="privacy" />
      </Card>
    </>
  );
}
