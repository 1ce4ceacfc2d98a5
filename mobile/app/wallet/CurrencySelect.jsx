import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../components/Chip';
import { OptionSheet } from '../../components/form';
import { formatMoney } from '../../utils/money';

/**
 * @param {object} props
 * @param {import('../../services/api/schema').CurrencyTotals[]} props.totals
 * @param {string} props.value
 * @param {(currency: string) => void} props.onChange
 */
export default function CurrencySelect({ totals, value, onChange }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const options = totals.map(({ currency, paidMinor, heldMinor }) => ({
    value: currency,
    label: currency,
    description: t('wallet.currencyTotals', {
      paid: formatMoney(paidMinor, currency),
      held: formatMoney(heldMinor, currency),
    }),
  }));

  return (
    <>
      <Chip
        dropdown
        label={value}
        aria-label={t('wallet.currencyButton', { currency: value })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('wallet.currency')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
