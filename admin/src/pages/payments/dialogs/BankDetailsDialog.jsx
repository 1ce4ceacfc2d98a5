import { useState } from 'react';
import FormDialog from '../../../components/FormDialog';
import StatementField from './StatementField';

/**
 * A `FormDialog` that ends with the sender's bank account.
 *
 * @param {{onConfirm: (details: object) => Promise<unknown>}} props Other props go to `FormDialog`.
 */
export default function BankDetailsDialog({ onConfirm, children, ...dialogProps }) {
  const [holderName, setHolderName] = useState('');
  const [number, setNumber] = useState('');
  const [bankCode, setBankCode] = useState('');
  const isIban = !/^\s*\d/.test(number);
  const details = isIban ? { holderName, iban: number } : { holderName, accountNumber: number, bankCode };

  return (
    <FormDialog {...dialogProps} onConfirm={() => onConfirm(details)}>
      {children}
      <StatementField label="Sender’s name" value={holderName} onChange={setHolderName} />
      <StatementField label="Sender’s IBAN or account number" value={number} onChange={setNumber} />
      {!isIban && <StatementField label="Bank code" value={bankCode} onChange={setBankCode} />}
    </FormDialog>
  );
}
