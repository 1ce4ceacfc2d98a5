import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { FieldMessage } from '../../components/form';
import Text from '../../components/Text';
import { useToast } from '../../context/OverlayContext';
import { getErrorMessage } from '../../services/errors';
import { setPendingReceipt } from '../../stores/addressChange';
import CodeInput, { CODE_LENGTH } from '../auth/CodeInput';
import ResendButton from '../auth/ResendButton';
import { useSendAddressCode, useUpdateSignInAddress } from './queries';

/** @param {{channel: 'email' | 'phone', receipt: import('../../services/api/schema').CodeReceipt}} props */
export default function AddressCodeForm({ channel, receipt: { recipient, resendAt } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const sendCode = useSendAddressCode();
  const updateAddress = useUpdateSignInAddress();
  const [code, setCode] = useState('');
  const error = updateAddress.error ?? sendCode.error;

  function handleSaved() {
    showToast(t(`settings.address.${channel}.saved`), { tone: 'success' });
    navigation.goBack();
    setPendingReceipt(channel, null);
  }

  function handleResend() {
    setCode('');
    updateAddress.reset();
    sendCode.mutate({ channel, recipient });
  }

  return (
    <>
      <Text color="textSecondary">{t('settings.address.sentTo', { recipient })}</Text>
      <CodeInput value={code} onChange={setCode} invalid={Boolean(error?.fields.code)} />
      <FieldMessage error={error ? getErrorMessage(error) : undefined} />
      <ResendButton resendAt={resendAt} disabled={sendCode.isPending} onPress={handleResend} />
      <Button
        label={t('auth.code.verify')}
        disabled={code.length < CODE_LENGTH}
        loading={updateAddress.isPending}
        onPress={() => updateAddress.mutate({ channel, recipient, code }, { onSuccess: handleSaved })}
      />
      <Button variant="outline" label={t(`auth.code.change.${channel}`)} onPress={() => setPendingReceipt(channel, null)} />
    </>
  );
}
