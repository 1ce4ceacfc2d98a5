import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatMoney, getCurrencySymbol } from '../../utils/money';
import Text from '../Text';
import { getAmountMinor } from './amounts';
import TextField from './TextField';

// Pasted text can have a symbol of its own, which replaces the field's.
const CURRENCY_MARK = /[^\d\s.,'’]/;

/**
 * The value is the typed text; `getAmountMinor` converts it. Unless the text is only digits, the parsed amount
 * is shown under the input.
 *
 * @param {import('./Field').FieldProps} props Other props go to `TextField`.
 * @param {string} props.currency An ISO 4217 code.
 */
export default function MoneyField({ control, name, currency, hint, ...textFieldProps }) {
  const { t } = useTranslation();
  const text = useWatch({ control, name });
  const amountMinor = /\D/.test(text) ? getAmountMinor(text, currency) : null;
  const parsedHint =
    amountMinor && t('form.money.parsed', { amount: formatMoney(amountMinor, currency, { exact: true }) });

  return (
    <TextField
      control={control}
      name={name}
      hint={[parsedHint, hint].filter(Boolean).join(' ')}
      inputMode="decimal"
      leading={
        CURRENCY_MARK.test(text) ? null : (
          <Text variant="bodyLarge" color="textSecondary" style={styles.symbol}>
            {getCurrencySymbol(currency)}
          </Text>
        )
      }
      {...textFieldProps}
    />
  );
}

const styles = StyleSheet.create({
  symbol: { marginRight: -7 },
});
