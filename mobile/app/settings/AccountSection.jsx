import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { CHANNEL_ICONS } from '../auth/channels';
import { useConfigQuery, useCurrentUser } from '../auth/queries';

export default function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const signInChannels = useConfigQuery().data?.signInChannels ?? [];
  const channels = Object.keys(CHANNEL_ICONS).filter(
    (channel) => user[channel] || signInChannels.includes(channel),
  );

  return (
    <>
      <SectionHeader title={t('settings.account.title')} />
      <Card divided>
        {channels.map((channel) => (
          <ListRow
            key={channel}
            icon={CHANNEL_ICONS[channel]}
            title={t(`settings.address.${channel}.${user[channel] ? 'label' : 'add'}`)}
            subtitle={user[channel] ?? t('settings.account.addHint')}
            chevron
            onPress={() => navigation.navigate('SignInAddress', { channel })}
          />
        ))}
        <ListRow
          icon="phone-portrait-outline"
          title={t('settings.devices.title')}
          chevron
          onPress={() => navigation.navigate('Devices')}
        />
      </Card>
    </>
  );
}
