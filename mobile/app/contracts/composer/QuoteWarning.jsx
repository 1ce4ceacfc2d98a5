import Note from '../../../components/Note';
import { getErrorMessage } from '../../../services/errors';
import { formatOverlap } from '../terms';

/** Why the terms were refused, or the booking that they overlap. Takes `error` and the props of `QuoteTotals`. */
export default function QuoteWarning({ quote, error, viewerRole, name }) {
  if (!error && !quote?.overlap) return null;
  return (
    <Note aria-live="polite" tone="warning" icon="alert-circle">
      {error ? getErrorMessage(error) : formatOverlap(quote.overlap, { viewerRole, name })}
    </Note>
  );
}
