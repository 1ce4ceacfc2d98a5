import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../components/Card';
import { applyServerErrors, FormError, useDiscardGuard, useValidatedForm } from '../../components/form';
import Header from '../../components/Header';
import Note from '../../components/Note';
import OnlineButton from '../../components/OnlineButton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SkeletonForm from '../../components/SkeletonForm';
import Text from '../../components/Text';
import { useToast } from '../../context/OverlayContext';
import { getPlainName } from '../../utils/names';
import { useCurrentUser } from '../auth/queries';
import BankDetailsFields from './BankDetailsFields';
import ConfirmCodeSheet from './ConfirmCodeSheet';
import PayoutAccountRow from './PayoutAccountRow';
import { buildPayoutAccountInput, payoutAccountSchema } from './payoutAccountSchema';
import { usePayoutAccount, useSavePayoutAccount, useSendOwnCode } from './queries';

export default function PayoutAccountScreen({ navigation }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const user = useCurrentUser();
  const accountQuery = usePayoutAccount();
  const saveAccount = useSavePayoutAccount();
  const sendCode = useSendOwnCode();
  const [unconfirmedChange, setUnconfirmedChange] = useState(null);
  // The form has no draft, so that bank details are never written to the device.
  const form = useValidatedForm(payoutAccountSchema, {
    format: 'iban',
    holderName: getPlainName(user.profile.name),
    iban: '',
    accountNumber: '',
    bankCode: '',
  });
  const { control, formState } = form;
  const disableGuard = useDiscardGuard(formState.isDirty);

  function handleSaved() {
    disableGuard();
    showToast(t('wallet.account.saved'), { tone: 'success' });
    navigation.goBack();
  }

  async function saveOrRequestCode(details) {
    try {
      await saveAccount.mutateAsync(details);
      handleSaved();
    } catch (error) {
      if (error.code !== 'code_required') throw error;
      setUnconfirmedChange({ details, receipt: await sendCode.mutateAsync() });
    }
  }

  const handleSave = form.handleSubmit(async (values) => {
    try {
      await saveOrRequestCode(buildPayoutAccountInput(values));
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  const footer = (
    <>
      <FormError control={control} />
      <OnlineButton label={t('wallet.account.save')} loading={formState.isSubmitting} onPress={handleSave} />
    </>
  );

  return (
    <Screen
      scroll
      background="surface"
      header={<Header title={t('wallet.account.title')} />}
      footer={accountQuery.data === undefined ? null : footer}
    >
      <QueryView query={accountQuery} skeleton={<SkeletonForm />}>
        {(account) => (
          <>
            {account ? (
              <Card divided>
                <PayoutAccountRow account={account} title={t('wallet.account.current')} />
              </Card>
            ) : null}
            <View style={styles.introduction}>
              <Text role="heading" aria-level={2} variant="title">
                {t(account ? 'wallet.account.replaceTitle' : 'wallet.account.addTitle')}
              </Text>
              <Text color="textSecondary">
                {t(account ? 'wallet.account.replaceMessage' : 'wallet.account.addMessage')}
              </Text>
            </View>
            <BankDetailsFields control={control} />
            <Note tone="neutral" icon="lock-closed-outline">
              {t('wallet.account.privacy')}
            </Note>
          </>
        )}
      </QueryView>
      {unconfirmedChange ? (
        <ConfirmCodeSheet
          {...unconfirmedChange}
          onSaved={handleSaved}
          onClose={() => setUnconfirmedChange(null)}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4, marginTop: 4 },
});
