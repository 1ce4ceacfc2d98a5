import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatMoney, getCurrencySymbol } from '../../utils/money';
import Text from '../Text';
import { getAmountMinor } from './amounts';
import TextField from './TextField';

/**
 * The value is the typed text; `getAmountMinor` converts it. The parsed amount is shown under the input.
 *
 * @param {import('./Field').FieldProps} props Other props go to `TextField`.
 * @param {string} props.currency An ISO 4217 code.
 */
export default function MoneyField({ control, name, currency, hint, ...textFieldProps }) {
  const { t } = useTranslation();
  const amountMinor = getAmountMinor(useWatch({ control, name }), currency);
  const parsedHint =
    amountMinor && t('form.money.parsed', { amount: formatMoney(amountMinor, currency, { exact: true }) });

  return (
    <TextField
      control={control}
      name={name}
      hint={[parsedHint, hint].filter(Boolean).join(' ')}
      inputMode="decimal"
      leading={
        <Text variant="bodyLarge" color="textSecondary" style={styles.symbol}>
          {getCurrencySymbol(currency)}
        </Text>
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  symbol: { marginRight: -7 },
});
