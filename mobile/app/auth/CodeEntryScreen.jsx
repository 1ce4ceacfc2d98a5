import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import { FieldMessage } from '../../components/form';
import Header from '../../components/Header';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import TextButton from '../../components/TextButton';
import { useToast } from '../../context/OverlayContext';
import { isConnectionError } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/errors';
import { cancelCodeEntry, useSignInStore } from '../../stores/signIn';
import { useAndroidBack } from '../../utils/useAndroidBack';
import CodeInput, { CODE_LENGTH } from './CodeInput';
import ResendButton from './ResendButton';
import { useSendCode, useVerifyCode } from './signInQueries';

const CHANNEL_ICONS = { email: 'mail-unread-outline', phone: 'chatbox-ellipses-outline' };

function isCodeRefusal(error) {
  return Boolean(error?.code?.startsWith('code_'));
}

/** @param {{receipt: import('../../services/api/schema').CodeReceipt}} props */
export default function CodeEntryScreen({ receipt: { recipient, resendAt } }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const channel = useSignInStore((state) => state.channel);
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode();
  const [code, setCode] = useState('');
  const error = verifyCode.error ?? sendCode.error;
  useAndroidBack(cancelCodeEntry, true);

  function submitCode(digits) {
    sendCode.reset();
    verifyCode.mutate(
      { channel, recipient, code: digits },
      { onError: (verifyError) => isCodeRefusal(verifyError) && setCode('') },
    );
  }

  function handleChange(digits) {
    // Autofill can report the same text twice, and each submission uses an attempt.
    if (digits === code || verifyCode.isPending) return;
    setCode(digits);
    verifyCode.reset();
    if (digits.length === CODE_LENGTH) submitCode(digits);
  }

  function getMessage() {
    if (verifyCode.error?.code === 'rate_limited') return t('auth.code.dailyLimit');
    return error ? getErrorMessage(error) : undefined;
  }

  function handleResend() {
    setCode('');
    verifyCode.reset();
    sendCode.mutate(
      { channel, recipient },
      { onSuccess: () => showToast(t('auth.code.resent'), { tone: 'success' }) },
    );
  }

  return (
    <Screen
      scroll
      background="surface"
      header={<Header onLeadingPress={cancelCodeEntry} />}
      contentStyle={styles.content}
    >
      <IconTile icon={CHANNEL_ICONS[channel]} size={56} style={styles.tile} />
      <View>
        <Text role="heading" variant="display" style={styles.title}>
          {t('auth.code.title')}
        </Text>
        <Text color="textSecondary">{t('auth.code.sentTo')}</Text>
        <Text weight="semibold">{recipient}</Text>
      </View>
      <View style={styles.field}>
        <CodeInput value={code} onChange={handleChange} invalid={isCodeRefusal(error)} />
        <FieldMessage error={getMessage()} />
      </View>
      <View style={styles.actions}>
        <ResendButton resendAt={resendAt} disabled={sendCode.isPending} onPress={handleResend} />
        <TextButton inline label={t(`auth.code.change.${channel}`)} onPress={cancelCodeEntry} />
      </View>
      <Button
        label={t(isConnectionError(verifyCode.error) ? 'common.retry' : 'auth.code.verify')}
        disabled={code.length < CODE_LENGTH}
        loading={verifyCode.isPending}
        onPress={() => submitCode(code)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingHorizontal: 24 },
  tile: { borderRadius: 16 },
  title: { marginBottom: 8 },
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
