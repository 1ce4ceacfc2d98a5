import { useState } from 'react';
import Field from '../../components/Field';
import FormDialog from '../../components/FormDialog';

function renderField(label, value, setValue) {
  return (
    <Field
      required
      autoComplete="off"
      label={label}
      value={value}
      onChange={(event) => setValue(event.target.value)}
    />
  );
}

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
      {renderField('Sender’s name', holderName, setHolderName)}
      {renderField('Sender’s IBAN or account number', number, setNumber)}
      {!isIban && renderField('Bank code', bankCode, setBankCode)}
    </FormDialog>
  );
}
