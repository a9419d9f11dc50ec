/** Rows per transaction. It keeps a batch of members, with its index entries, within Firestore's request limit. */
export const BATCH_SIZE = 200;

export function splitIntoBatches(items, batchSize = BATCH_SIZE) {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
