// Ledger entries and card changes are listed newest first, by the cursor `[businessDate, at, id]`.

export function toEntryCursor({ businessDate, at, id }) {
  return [businessDate, at, id];
}

/** Negative when `left` is listed before `right`. */
export function compareCursors(left, right) {
  const index = left.findIndex((value, valueIndex) => value !== right[valueIndex]);
  if (index === -1) return 0;
  return left[index] > right[index] ? -1 : 1;
}

/**
 * Merges lists into one page, `{ items, nextCursor }`. Each list holds the next `pageSize` entries of its source, or
 * all that remain. An entry that is in two lists appears once.
 */
export function mergeEntryPage(entryLists, pageSize) {
  const entriesById = new Map(entryLists.flat().map((entry) => [entry.id, entry]));
  const items = [...entriesById.values()]
    .sort((left, right) => compareCursors(toEntryCursor(left), toEntryCursor(right)))
    .slice(0, pageSize);
  return { items, nextCursor: items.length === pageSize ? toEntryCursor(items.at(-1)) : null };
}
