import Field from '../../../components/Field';

const MAX_LENGTH = 120;

/** A required line of text that staff copy from the bank statement. */
export default function StatementField({ onChange, ...fieldProps }) {
  return (
    <Field
      required
      autoComplete="off"
      maxLength={MAX_LENGTH}
      onChange={(event) => onChange(event.target.value)}
      {...fieldProps}
    />
  );
}
