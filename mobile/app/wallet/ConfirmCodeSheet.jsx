import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { FieldMessage } from '../../components/form';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { getErrorMessage } from '../../services/errors';
import CodeInput, { CODE_LENGTH } from '../auth/CodeInput';
import ResendButton from '../auth/ResendButton';
import { useSavePayoutAccount, useSendOwnCode } from './queries';

/**
 * Collects the code that replaces the payout account with `details`. It is open while it is mounted.
 *
 * @param {object} props
 * @param {import('../../services/api/schema').PayoutAccountInput} props.details
 * @param {import('../../services/api/schema').CodeReceipt} props.receipt Of the code that was already sent.
 * @param {() => void} props.onSaved
 * @param {() => void} props.onClose
 */
export default function ConfirmCodeSheet({ details, receipt, onSaved, onClose }) {
  const { t } = useTranslation();
  const saveAccount = useSavePayoutAccount();
  const resendCode = useSendOwnCode();
  const [code, setCode] = useState('');
  const { recipient, resendAt } = resendCode.data ?? receipt;
  const error = saveAccount.error ?? resendCode.error;

  function changeCode(digits) {
    setCode(digits);
    if (saveAccount.isError) saveAccount.reset();
  }

  function handleResend() {
    changeCode('');
    resendCode.mutate();
  }

  const footer = (
    <Button
      label={t('wallet.account.change')}
      disabled={code.length < CODE_LENGTH}
      loading={saveAccount.isPending}
      onPress={() => saveAccount.mutate({ ...details, code }, { onSuccess: onSaved })}
    />
  );

  return (
    <Sheet visible onClose={onClose} title={t('wallet.account.codeTitle')} footer={footer}>
      <Text color="textSecondary">{t('wallet.account.codeMessage', { recipient })}</Text>
      <CodeInput value={code} onChange={changeCode} invalid={saveAccount.isError} />
      {error ? <FieldMessage error={getErrorMessage(error)} /> : null}
      <ResendButton resendAt={resendAt} disabled={resendCode.isPending} onPress={handleResend} />
    </Sheet>
  );
}
