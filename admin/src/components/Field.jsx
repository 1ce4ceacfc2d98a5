import clsx from 'clsx';
import { ChevronDown } from 'lucide-react';
import { useId } from 'react';
import ErrorMessage from './ErrorMessage';

/** A labelled control. `as` is `input`, `textarea` or `select`; other props go to that element. */
export default function Field({ as: Control = 'input', label, hint, error, ...controlProps }) {
  const controlId = useId();
  const errorId = useId();
  return (
    <div className="min-w-0 space-y-1.5">
      <div className="flex items-baseline justify-between gap-2">
        <label htmlFor={controlId} className="text-meta font-semibold">
          {label}
        </label>
        {hint && <span className="text-meta text-secondary">{hint}</span>}
      </div>
      <div className="relative">
        <Control
          id={controlId}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          className={clsx(
            'block min-h-11 w-full resize-none rounded-xl border border-border-strong bg-surface px-3 py-2.5 -outline-offset-1 placeholder:text-tertiary aria-invalid:border-danger aria-invalid:outline-danger',
            Control === 'select' && 'appearance-none truncate pr-8',
          )}
          {...controlProps}
        />
        {Control === 'select' && (
          <ChevronDown size={16} className="pointer-events-none absolute top-3.5 right-3" />
        )}
      </div>
      <ErrorMessage id={errorId}>{error}</ErrorMessage>
    </div>
  );
}
