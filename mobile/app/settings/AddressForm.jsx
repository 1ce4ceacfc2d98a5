import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import Button from '../../components/Button';
import {
  applyServerErrors,
  emailRule,
  FormError,
  PhoneField,
  phoneRule,
  TextField,
  useValidatedForm,
} from '../../components/form';
import Text from '../../components/Text';
import { setPendingChange } from '../../stores/addressChange';
import { useSendAddressCode } from './queries';

const SCHEMAS = {
  email: object({ recipient: emailRule.required() }),
  phone: object({ recipient: phoneRule.required() }),
};

/** @param {{channel: 'email' | 'phone', currentAddress: string | null}} props */
export default function AddressForm({ channel, currentAddress }) {
  const { t } = useTranslation();
  const sendCode = useSendAddressCode();
  const form = useValidatedForm(SCHEMAS[channel], { recipient: '' });
  const fieldProps = {
    control: form.control,
    name: 'recipient',
    label: t(`settings.address.${channel}.field`),
  };

  const handleSend = form.handleSubmit(({ recipient }) =>
    sendCode
      .mutateAsync({ channel, recipient })
      .then((receipt) => setPendingChange(channel, { receipt: { ...receipt, channel } }))
      .catch((error) => applyServerErrors(form, error)),
  );

  return (
    <>
      <Text color="textSecondary">
        {currentAddress
          ? t('settings.address.changeIntro', { current: currentAddress })
          : t('settings.address.addIntro')}
      </Text>
      {channel === 'phone' ? (
        <PhoneField {...fieldProps} />
      ) : (
        <TextField
          {...fieldProps}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormError control={form.control} />
      <Button label={t('settings.address.sendCode')} loading={sendCode.isPending} onPress={handleSend} />
    </>
  );
}
