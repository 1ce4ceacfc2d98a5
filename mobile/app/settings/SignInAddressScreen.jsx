import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import Screen from '../../components/Screen';
import { useAddressChangeStore } from '../../stores/addressChange';
import ChannelTile from '../auth/ChannelTile';
import { useCurrentUser } from '../auth/queries';
import AddressCodeForm from './AddressCodeForm';
import AddressForm from './AddressForm';

export default function SignInAddressScreen({ route }) {
  const { t } = useTranslation();
  const channel = route.params?.channel === 'phone' ? 'phone' : 'email';
  const currentAddress = useCurrentUser()[channel];
  const pendingChange = useAddressChangeStore((state) => state[channel]);
  const title = t(`settings.address.${channel}.${currentAddress ? 'change' : 'add'}`);

  return (
    <Screen scroll background="surface" header={<Header title={title} />}>
      <ChannelTile channel={channel} />
      {pendingChange ? (
        <AddressCodeForm
          key={pendingChange.receipt.recipient}
          channel={channel}
          pendingChange={pendingChange}
        />
      ) : (
        <AddressForm channel={channel} currentAddress={currentAddress} />
      )}
    </Screen>
  );
}
