import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import ExportRow from './ExportRow';

export default function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('settings.privacy.title')} />
      <Card divided>
        <ListRow
          icon="ban-outline"
          title={t('settings.privacy.blockedUsers')}
          chevron
          onPress={() => navigation.navigate('BlockedUsers')}
        />
        <ExportRow />
        <ListRow
          icon="trash-outline"
          title={t('settings.deletion.title')}
          titleColor="danger"
          chevron
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </>
  );
}
