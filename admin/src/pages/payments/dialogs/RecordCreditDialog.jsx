import { useState } from 'react';
import Field from '../../../components/Field';
import Warning from '../../../components/Warning';
import { useCatalog } from '../../../services/catalog';
import { recordIncomingTransfer } from '../../../services/payments';
import { formatMoney } from '../../../utils/format';
import BankDetailsDialog from './BankDetailsDialog';
import DetailPanel from './DetailPanel';
import { parseAmount } from './parseAmount';
import StatementField from './StatementField';

/** Returns why the credit goes back to its sender, or null if it funds `hold`. */
function getReturnReason(hold, amountMinor, currency) {
  if (!hold) return 'If this is one of our own transfers coming back, record it under Paid instead.';
  if (hold.state === 'succeeded')
    return 'This reference is already paid. Continue only for a second, separate credit.';
  if (hold.state === 'failed') return 'This reference is closed.';
  const isDifferent =
    amountMinor !== null && (amountMinor !== hold.amountMinor || currency !== hold.currency);
  return isDifferent ? 'The amount differs, so the employer will be asked to pay again.' : null;
}

function listHoldDetails(hold) {
  return [
    ['Reference', hold.reference],
    ['Employer', hold.employer.name],
    ['Expected', formatMoney(hold.amountMinor, hold.currency)],
    ...hold.credits.map((credit) => [
      'Already recorded',
      `${formatMoney(credit.amountMinor, credit.currency)} · ${credit.bankTransactionId}`,
    ]),
  ];
}

/** @param {{hold: object|null, onClose: () => void}} props */
export default function RecordCreditDialog({ hold, onClose }) {
  const { currencies } = useCatalog();
  const [amountText, setAmountText] = useState('');
  const [currency, setCurrency] = useState(hold?.currency ?? 'EUR');
  const [bankTransactionId, setBankTransactionId] = useState('');
  const amountMinor = parseAmount(amountText, currency);
  const returnReason = getReturnReason(hold, amountMinor, currency);
  const returnToSender = returnReason !== null;

  return (
    <BankDetailsDialog
      title={hold ? 'Record a transfer' : 'Return an unmatched transfer'}
      confirmLabel={returnToSender ? 'Record and return' : 'Confirm payment'}
      confirmVariant={returnToSender ? 'destructive' : 'primary'}
      canConfirm={amountMinor !== null}
      successMessage={returnToSender ? 'Return queued for export' : 'Payment confirmed'}
      onConfirm={(sender) =>
        recordIncomingTransfer({
          holdId: hold?.id ?? null,
          bankTransactionId,
          amountMinor,
          currency,
          sender,
          returnToSender,
        })
      }
      onClose={onClose}
    >
      {hold && <DetailPanel rows={listHoldDetails(hold)} />}
      <div className="grid grid-cols-[1fr_7rem] gap-3">
        <Field
          label="Amount received"
          hint="As on the statement"
          inputMode="decimal"
          autoComplete="off"
          value={amountText}
          onChange={(event) => setAmountText(event.target.value)}
          error={amountText && amountMinor === null && 'Enter an amount like 1250.50.'}
        />
        <Field
          as="select"
          label="Currency"
          value={currency}
          onChange={(event) => setCurrency(event.target.value)}
        >
          {currencies.map(({ code }) => (
            <option key={code}>{code}</option>
          ))}
        </Field>
      </div>
      {returnToSender && <Warning>The whole amount goes back to the sender. {returnReason}</Warning>}
      <StatementField
        label="Bank’s transaction ID"
        value={bankTransactionId}
        onChange={setBankTransactionId}
      />
    </BankDetailsDialog>
  );
}
