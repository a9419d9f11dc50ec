import { AggregateField } from 'firebase-admin/firestore';
import { queryStores } from '../../domain/queries/core.js';
import { queryChainMembers, queryMonthlySummaries } from '../../domain/queries/reports.js';
import { getFigures } from '../../domain/reports/figures.js';
import { buildQuery, createChainReader } from '../core/chainDocuments.js';

/** The store's changes of card balance, summed over all dates and over the dates before `startDate`. */
async function sumBalanceChanges(documents, storeId, startDate) {
  const sums = { ledgerCents: 0, openingCents: 0 };
  for await (const { byDay = {} } of documents.scan(queryMonthlySummaries({ storeId }))) {
    for (const [date, counters] of Object.entries(byDay)) {
      const { balanceChangeCents } = getFigures(counters);
      sums.ledgerCents += balanceChangeCents;
      if (startDate && date < startDate) sums.openingCents += balanceChangeCents;
    }
  }
  return sums;
}

/**
 * The opening balance of the report's stores, and the check of the whole chain's ledger against the members' balances
 * as of now. Cards are valid in every store, so only the chain can be checked; its total is for all-store users.
 */
export function loadReconciliation({ services: { firestore }, chainId, user }, storeRanges) {
  const startDatesByStoreId = new Map(storeRanges.map(({ store, range }) => [store.id, range.startDate]));
  const memberQuery = buildQuery(firestore, chainId, queryChainMembers()).aggregate({
    balanceCents: AggregateField.sum('balanceCents'),
  });

  // One snapshot, so that a sale between the reads does not show as a difference.
  async function readSnapshot(transaction) {
    const documents = createChainReader(firestore, chainId, transaction);
    const stores = await documents.list(queryStores());
    const [memberSums, ...storeSums] = await Promise.all([
      transaction.get(memberQuery),
      ...stores.map(({ id }) => sumBalanceChanges(documents, id, startDatesByStoreId.get(id))),
    ]);
    const sumStores = (field) => storeSums.reduce((total, sums) => total + sums[field], 0);
    const { balanceCents } = memberSums.data();
    return {
      openingCents: sumStores('openingCents'),
      memberBalanceCents: user.allStores ? balanceCents : null,
      differenceCents: balanceCents - sumStores('ledgerCents'),
    };
  }
  return firestore.runTransaction(readSnapshot, { readOnly: true });
}
