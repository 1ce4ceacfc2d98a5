import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import Button from '../../components/Button';
import { applyServerErrors, emailRule, FormError, phoneRule, useValidatedForm } from '../../components/form';
import Text from '../../components/Text';
import RecipientField from '../auth/RecipientField';
import { useSendAddressCode } from './addressQueries';

const SCHEMAS = {
  email: object({ recipient: emailRule.required() }),
  phone: object({ recipient: phoneRule.required() }),
};

/** @param {{channel: 'email' | 'phone', currentAddress: string | null}} props */
export default function AddressForm({ channel, currentAddress }) {
  const { t } = useTranslation();
  const sendCode = useSendAddressCode(channel);
  const form = useValidatedForm(SCHEMAS[channel], { recipient: '' });

  const handleSend = form.handleSubmit(({ recipient }) =>
    sendCode.mutateAsync({ channel, recipient }).catch((error) => applyServerErrors(form, error)),
  );

  return (
    <>
      <Text color="textSecondary">
        {currentAddress
          ? t('settings.address.changeIntro', { current: currentAddress })
          : t('settings.address.addIntro')}
      </Text>
      <RecipientField
        channel={channel}
        control={form.control}
        name="recipient"
        enterKeyHint="send"
        onSubmitEditing={handleSend}
      />
      <FormError control={form.control} />
      <Button label={t('settings.address.sendCode')} loading={sendCode.isPending} onPress={handleSend} />
    </>
  );
}
