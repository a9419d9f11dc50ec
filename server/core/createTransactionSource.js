import { setImmediate } from 'node:timers/promises';

/**
 * The reads of one transaction, sent one request at a time; reads by id that start together share one request.
 * If requests overlapped, an aborted transaction could fail one of them with an error that the SDK does not retry.
 */
export function createTransactionSource(transaction) {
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

  return {
    async getAll(...references) {
      openBatch ??= createBatch();
      const startIndex = openBatch.references.length;
      openBatch.references.push(...references);
      return (await openBatch.snapshots).slice(startIndex, startIndex + references.length);
    },
    get: (query) => enqueueRead(() => transaction.get(query)),
  };
}
