import { addCounters } from '../../../domain/ledger/counters.js';
import { createChainReader, getChainReference } from '../../../server/core/chainDocuments.js';

const BATCH_SIZE = 250;
const CONCURRENT_BATCH_COUNT = 4;

async function writeInBatches({ firestore, chainId }, method, fieldsByPath) {
  const remainingWrites = [...fieldsByPath];
  async function commitRemainingBatches() {
    while (remainingWrites.length > 0) {
      const batch = firestore.batch();
      for (const [path, fields] of remainingWrites.splice(0, BATCH_SIZE)) {
        batch[method](getChainReference(firestore, chainId, path), fields);
      }
      await batch.commit();
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_BATCH_COUNT }, commitRemainingBatches));
}

/**
 * The write methods of a transaction's `documents`, collected in memory until `flush`, so that server code can produce
 * thousands of records at once. Nothing else may write to the chain meanwhile.
 */
export function createBatchWriter(firestore, chainId) {
  const createdDocuments = new Map();
  const updatedFields = new Map();
  const increments = new Map();

  async function resolveIncrements() {
    const paths = [...increments.keys()];
    const storedDocuments = await createChainReader(firestore, chainId).getAll(paths);
    return paths.map((path, index) => {
      const { id, ...counters } = storedDocuments[index] ?? {};
      return [path, addCounters(counters, increments.get(path))];
    });
  }

  return {
    createdDocuments,
    updatedFields,
    create: (path, fields) => createdDocuments.set(path, fields),
    update(path, fields) {
      const pendingWrites = createdDocuments.has(path) ? createdDocuments : updatedFields;
      pendingWrites.set(path, { ...pendingWrites.get(path), ...fields });
    },
    increment: (path, counters) => increments.set(path, addCounters(increments.get(path) ?? {}, counters)),
    async flush() {
      await writeInBatches({ firestore, chainId }, 'set', [...createdDocuments, ...(await resolveIncrements())]);
      await writeInBatches({ firestore, chainId }, 'update', updatedFields);
      for (const pendingWrites of [createdDocuments, updatedFields, increments]) pendingWrites.clear();
    },
  };
}
