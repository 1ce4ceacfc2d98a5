import { useTranslation } from 'react-i18next';

import Text from '../../../components/Text';
import { formatRate } from '../../../utils/money';
import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { useJobQuote } from '../queries';

const QUOTE_DEBOUNCE_MS = 250;

/**
 * Says what crew receive for a rate, by the server's quote.
 *
 * @param {{rateMinor: number | null, currency: string, rateUnit: string, employerCoversFee: boolean}} props
 */
export default function PayoutLine({ rateMinor, currency, rateUnit, employerCoversFee }) {
  const { t } = useTranslation();
  const debouncedRateMinor = useDebouncedValue(rateMinor, QUOTE_DEBOUNCE_MS);
  const { data: quote, isPaused } = useJobQuote({ rateMinor: debouncedRateMinor, employerCoversFee });
  if (!rateMinor || !quote || isPaused) return null;

  return (
    <Text variant="meta" color="textSecondary" aria-live="polite">
      {t(employerCoversFee ? 'jobs.form.payoutCovered' : 'jobs.form.payout', {
        payout: formatRate(quote.payoutMinor, currency, rateUnit),
        amount: formatRate(quote.amountMinor, currency, rateUnit),
      })}
    </Text>
  );
}
