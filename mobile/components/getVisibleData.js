const ACCESS_ERROR_CODES = ['not_found', 'forbidden'];

/** Returns `query.data`, or undefined once the server refuses access to data that is still cached. */
export function getVisibleData(query) {
  return ACCESS_ERROR_CODES.includes(query.error?.code) ? undefined : query.data;
}
