import { useDebouncedValue } from '../../../utils/useDebouncedValue';
import { useQuote } from '../queries';
import { buildQuoteBody } from './offerForm';

/** Quotes the form's `values` as they change. `isOutdated` is true while `quote` is for earlier values. */
export function useLiveQuote(values, scope) {
  const body = buildQuoteBody(values);
  // A string compares by value, so the debounce restarts only when the request would differ.
  const bodyJson = JSON.stringify(body && { ...body, ...scope });
  const debouncedBodyJson = useDebouncedValue(bodyJson);
  const { data: quote, error, isPlaceholderData } = useQuote(JSON.parse(debouncedBodyJson));
  return { quote, error, isOutdated: isPlaceholderData || bodyJson !== debouncedBodyJson };
}
