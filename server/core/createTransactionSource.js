import { setImmediate } from 'node:timers/promises';

/**
 * The reads of one transaction, sent one request at a time. Reads by id that start together share one request, and a
 * document is read once. If requests overlapped, an aborted transaction could fail one of them with an error that the
 * SDK does not retry.
 */
export function createTransactionSource(transaction) {
  const snapshotsByPath = new Map();
  let lastRead = Promise.resolve();
  let openBatch = null;

  function enqueueRead(read) {
    lastRead = lastRead.then(read);
    return lastRead;
  }

  function createBatch() {
    const references = [];
    const snapshots = enqueueRead(async () => {
      await setImmediate();
      openBatch = null;
      return transaction.getAll(...references);
    });
    return { references, snapshots };
  }

  async function readInBatch(reference) {
    openBatch ??= createBatch();
    const index = openBatch.references.push(reference) - 1;
    return (await openBatch.snapshots)[index];
  }

  function getSnapshot(reference) {
    if (!snapshotsByPath.has(reference.path)) snapshotsByPath.set(reference.path, readInBatch(reference));
    return snapshotsByPath.get(reference.path);
  }

  return {
    getAll: (...references) => Promise.all(references.map(getSnapshot)),
    get: (query) => enqueueRead(() => transaction.get(query)),
  };
}
