import { useTranslation } from 'react-i18next';

import Header from '../../components/Header';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import { useAddressChangeStore } from '../../stores/addressChange';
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
      <IconTile icon={channel === 'phone' ? 'chatbox-ellipses-outline' : 'mail-unread-outline'} size={56} />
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
