import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/form';
import SegmentedControl from '../../components/SegmentedControl';

const MAX_IBAN_LENGTH = 34;
// Groups of four characters.
const IBAN_MASK = Array.from({ length: MAX_IBAN_LENGTH }, (_, index) =>
  index > 0 && index % 4 === 0 ? [' ', /[a-z\d]/i] : [/[a-z\d]/i],
).flat();
const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' };

/** @param {{control: import('react-hook-form').Control}} props */
export default function BankDetailsFields({ control }) {
  const { t } = useTranslation();
  const { value: format, onChange: setFormat } = useController({ control, name: 'format' }).field;
  const formatOptions = [
    { value: 'iban', label: t('wallet.account.ibanLabel') },
    { value: 'accountNumber', label: t('wallet.account.accountNumber') },
  ];

  return (
    <>
      <SegmentedControl
        label={t('wallet.account.format')}
        options={formatOptions}
        value={format}
        onChange={setFormat}
      />
      <TextField
        control={control}
        name="holderName"
        label={t('wallet.account.holderName')}
        hint={t('wallet.account.holderNameHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      {format === 'iban' ? (
        <TextField
          control={control}
          name="iban"
          label={t('wallet.account.ibanLabel')}
          placeholder={t('wallet.account.ibanPlaceholder')}
          mask={IBAN_MASK}
          {...CODE_INPUT_PROPS}
        />
      ) : (
        <>
          <TextField
            control={control}
            name="accountNumber"
            label={t('wallet.account.accountNumber')}
            inputMode="numeric"
            autoComplete="off"
          />
          <TextField
            control={control}
            name="bankCode"
            label={t('wallet.account.bankCode')}
            hint={t('wallet.account.bankCodeHint')}
            {...CODE_INPUT_PROPS}
          />
        </>
      )}
    </>
  );
}
