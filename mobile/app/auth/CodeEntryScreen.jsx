import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Header from '../../components/Header';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { cancelCodeEntry, useSignInStore } from '../../stores/signIn';
import { useAndroidBack } from '../../utils/useAndroidBack';
import ChannelTile from './ChannelTile';
import CodeForm from './CodeForm';
import { useSendCode, useVerifyCode } from './signInQueries';

/** @param {{receipt: import('../../services/api/schema').CodeReceipt}} props */
export default function CodeEntryScreen({ receipt: { recipient, resendAt } }) {
  const { t } = useTranslation();
  const channel = useSignInStore((state) => state.channel);
  const sendCode = useSendCode();
  const verifyCode = useVerifyCode({ channel, recipient });
  useAndroidBack(cancelCodeEntry, true);

  return (
    <Screen
      scroll
      background="surface"
      header={<Header onLeadingPress={cancelCodeEntry} />}
      contentStyle={styles.content}
    >
      <ChannelTile channel={channel} />
      <View style={styles.intro}>
        <Text role="heading" variant="display" style={styles.title}>
          {t('auth.code.title')}
        </Text>
        <Text color="textSecondary">{t('auth.code.sentTo')}</Text>
        <Text weight="semibold">{recipient}</Text>
      </View>
      <CodeForm
        receipt={{ channel, recipient, resendAt }}
        sendMutation={sendCode}
        verifyMutation={verifyCode}
        changeAction={{ label: t(`auth.code.change.${channel}`), onPress: cancelCodeEntry }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 20, paddingTop: 8, paddingHorizontal: 24 },
  intro: { marginBottom: 4 },
  title: { marginBottom: 8 },
});
