import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import { FieldMessage } from '../../components/form';
import TextButton from '../../components/TextButton';
import { useToast } from '../../context/OverlayContext';
import { isConnectionError } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/errors';
import CodeInput, { CODE_LENGTH } from './CodeInput';
import ResendButton from './ResendButton';

/** @typedef {import('@tanstack/react-query').UseMutationResult} Mutation */

function isCodeRefusal(error) {
  return Boolean(error?.code?.startsWith('code_'));
}

/**
 * Takes a one-time code, and submits it as soon as it is complete.
 *
 * @param {object} props
 * @param {{channel: 'email' | 'phone', recipient: string, resendAt: string}} props.receipt
 * @param {Mutation} props.sendMutation Takes `{channel, recipient}`.
 * @param {Mutation} props.verifyMutation Takes the code.
 * @param {{label: string, onPress: () => void}} props.changeAction Returns to the recipient's form.
 */
export default function CodeForm({
  receipt: { channel, recipient, resendAt },
  sendMutation,
  verifyMutation,
  changeAction,
}) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const error = verifyMutation.error ?? sendMutation.error;

  function submitCode(digits) {
    sendMutation.reset();
    verifyMutation.mutate(digits, { onError: (verifyError) => isCodeRefusal(verifyError) && setCode('') });
  }

  function handleChange(digits) {
    // Autofill can report the same text twice, and each submission uses an attempt.
    if (digits === code || verifyMutation.isPending) return;
    setCode(digits);
    verifyMutation.reset();
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  function handleResend() {
    setCode('');
    verifyMutation.reset();
    sendMutation.mutate(
      { channel, recipient },
      { onSuccess: () => showToast(t('auth.code.resent'), { tone: 'success' }) },
    );
  }

  const isDailyLimit = verifyMutation.error?.code === 'rate_limited';
  return (
    <>
      <View style={styles.field}>
        <CodeInput value={code} onChange={handleChange} invalid={isCodeRefusal(error)} />
        {error ? (
          <FieldMessage error={isDailyLimit ? t('auth.code.dailyLimit') : getErrorMessage(error)} />
        ) : null}
      </View>
      <View style={styles.actions}>
        <ResendButton resendAt={resendAt} disabled={sendMutation.isPending} onPress={handleResend} />
        <TextButton inline {...changeAction} />
      </View>
      <Button
        label={t(isConnectionError(verifyMutation.error) ? 'common.retry' : 'auth.code.verify')}
        disabled={code.length < CODE_LENGTH}
        loading={verifyMutation.isPending}
        onPress={() => submitCode(code)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 16,
    marginBottom: 8,
  },
});
