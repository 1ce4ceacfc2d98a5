import Card from '../../components/Card';
import DetailList from '../../components/DetailList';
import { formatDate, formatMoney } from '../../utils/format';

export default function TermsCard({ title, offer }) {
  const formatAmount = (amountMinor) => formatMoney(amountMinor, offer.currency);
  const rate = formatAmount(offer.rateMinor);
  return (
    <Card title={title}>
      <DetailList
        rows={[
          ['Dates', `${formatDate(offer.startDate)} – ${formatDate(offer.endDate)}`],
          [
            'Rate',
            offer.rateUnit === 'fixed'
              ? `${rate} fixed`
              : `${rate} per ${offer.rateUnit} × ${offer.quantity}`,
          ],
          ['Amount', formatAmount(offer.amountMinor)],
          ['Payout after fee', formatAmount(offer.payoutMinor)],
        ]}
      />
      <p className="mt-3 border-t border-border pt-3 wrap-anywhere whitespace-pre-wrap">
        {offer.terms || 'No written terms.'}
      </p>
    </Card>
  );
}
