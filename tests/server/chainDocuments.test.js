import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runChainTransaction } from '../../server/core/chainDocuments.js';
import { createTestChain } from '../support/createTestChain.js';

test('reads that start together in a transaction each get their own documents', async () => {
  const { services, chainId, storeId, tableIds } = await createTestChain({ tableCount: 2 });
  const [store, tables, missingDocument, sameStore] = await runChainTransaction(
    services.firestore,
    chainId,
    (documents) =>
      Promise.all([
        documents.get(`stores/${storeId}`),
        documents.getAll(tableIds.map((id) => `tables/${id}`)),
        documents.get('tables/missing'),
        documents.get(`stores/${storeId}`),
      ]),
  );
  assert.deepEqual(
    [store.name, tables.map(({ label }) => label), missingDocument, sameStore.name],
    ['Riverside', ['T1', 'T2'], null, 'Riverside'],
  );
});
