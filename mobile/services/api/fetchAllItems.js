/**
 * Follows the cursor of an `{items, nextCursor}` list to its end.
 *
 * @param {(cursor: string | null) => Promise<{items: object[], nextCursor: string | null}>} fetchPage
 */
export async function fetchAllItems(fetchPage) {
  const items = [];
  let cursor = null;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
