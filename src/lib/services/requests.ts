// Options and helpers for calling endpoints outside React.

/** `initiate` options for a query that always reaches the server and holds no subscription. */
export const UNCACHED = {forceRefetch: true, subscribe: false};

/** `initiate` options for a mutation whose result is not kept in the store. */
export const UNTRACKED = {track: false};

export const fetchAllPages = async <Item>(
  fetchPage: (
    cursor: string | null,
  ) => Promise<{items: Item[]; nextCursor: string | null}>,
): Promise<Item[]> => {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page = await fetchPage(cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
};
