import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Text from '../../components/Text';
import { useToast } from '../../context/OverlayContext';
import { setPendingChange } from '../../stores/addressChange';
import CodeForm from '../auth/CodeForm';
import { useSendAddressCode, useVerifyAddressCode } from './addressQueries';

/** @param {{channel: 'email' | 'phone', pendingChange: import('../../stores/addressChange').PendingChange}} props */
export default function AddressCodeForm({ channel, pendingChange }) {
  const { receipt, verifiedAddress } = pendingChange;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const clearPendingChange = () => setPendingChange(channel, null);

  function handleSaved() {
    showToast(t(`settings.address.${channel}.saved`), { tone: 'success' });
    if (navigation.isFocused()) navigation.goBack();
    clearPendingChange();
  }

  const sendCode = useSendAddressCode(channel, verifiedAddress);
  const verifyCode = useVerifyAddressCode(channel, pendingChange, handleSaved);
  return (
    <>
      <Text color="textSecondary">
        {t(verifiedAddress ? 'settings.address.sentToCurrent' : 'settings.address.sentTo', {
          recipient: receipt.recipient,
        })}
      </Text>
      <CodeForm
        receipt={receipt}
        sendMutation={sendCode}
        verifyMutation={verifyCode}
        changeAction={{ label: t(`auth.code.change.${channel}`), onPress: clearPendingChange }}
      />
    </>
  );
}
