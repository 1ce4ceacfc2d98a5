import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { FieldMessage } from '../../components/form';
import Text from '../../components/Text';
import { useToast } from '../../context/OverlayContext';
import { getErrorMessage } from '../../services/errors';
import { setPendingChange } from '../../stores/addressChange';
import CodeInput, { CODE_LENGTH } from '../auth/CodeInput';
import { useCurrentUser } from '../auth/queries';
import ResendButton from '../auth/ResendButton';
import { useSendAddressCode, useUpdateSignInAddress } from './queries';

/**
 * Takes the code sent to the new address and then, if the server asks for it, one sent to the current address.
 *
 * @param {{channel: 'email' | 'phone', pendingChange: import('../../stores/addressChange').PendingChange}} props
 */
export default function AddressCodeForm({ channel, pendingChange: { receipt, verifiedAddress } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { email, phone } = useCurrentUser();
  const sendCode = useSendAddressCode();
  const updateAddress = useUpdateSignInAddress();
  const [code, setCode] = useState('');
  const error = updateAddress.error ?? sendCode.error;

  function handleSaved() {
    showToast(t(`settings.address.${channel}.saved`), { tone: 'success' });
    navigation.goBack();
    setPendingChange(channel, null);
  }

  function requestCode(target, address) {
    updateAddress.reset();
    sendCode.mutate(
      { channel: target.channel, recipient: target.recipient },
      {
        onSuccess: (newReceipt) =>
          setPendingChange(channel, { receipt: { ...target, ...newReceipt }, verifiedAddress: address }),
      },
    );
  }

  function handleVerify() {
    const address = verifiedAddress
      ? { ...verifiedAddress, currentCode: code }
      : { channel, recipient: receipt.recipient, code };
    updateAddress.mutate(address, {
      onSuccess: handleSaved,
      onError(refusal) {
        if (refusal.code !== 'current_code_required') return;
        requestCode({ channel: email ? 'email' : 'phone', recipient: email ?? phone }, address);
      },
    });
  }

  function handleResend() {
    setCode('');
    requestCode(receipt, verifiedAddress);
  }

  return (
    <>
      <Text color="textSecondary">
        {t(verifiedAddress ? 'settings.address.sentToCurrent' : 'settings.address.sentTo', {
          recipient: receipt.recipient,
        })}
      </Text>
      <CodeInput value={code} onChange={setCode} invalid={Boolean(error?.fields.code)} />
      <FieldMessage error={error ? getErrorMessage(error) : undefined} />
      <ResendButton resendAt={receipt.resendAt} disabled={sendCode.isPending} onPress={handleResend} />
      <Button
        label={t('auth.code.verify')}
        disabled={code.length < CODE_LENGTH}
        loading={updateAddress.isPending}
        onPress={handleVerify}
      />
      <Button
        variant="outline"
        label={t(`auth.code.change.${channel}`)}
        onPress={() => setPendingChange(channel, null)}
      />
    </>
  );
}
