import { queryMemberVisits } from '../../domain/queries/members.js';
import { listArchivedMemberVisits } from '../archive/listArchivedMemberVisits.js';

const PAGE_SIZE = 30;

function toVisit({ id, kind, storeId, businessDate, at, sessionId, tableLabel, amount, payments }) {
  const methods = [...new Set(payments.map((payment) => payment.method))];
  return { id, isReversal: kind === 'reversal', storeId, businessDate, at, sessionId, tableLabel, amount, methods };
}

function compareNewestFirst(left, right) {
  return right.businessDate.localeCompare(left.businessDate) || right.at - left.at || (right.id < left.id ? -1 : 1);
}

/** One page of a member's bills in all stores. Stores are archived one at a time, so both sources are merged. */
export async function loadVisitPage(context, { memberId, cursor = null }) {
  const pages = await Promise.all([
    context.documents.listPage(queryMemberVisits({ memberId }), { cursor, pageSize: PAGE_SIZE }),
    listArchivedMemberVisits(context, { memberId, cursor }),
  ]);
  const entriesById = new Map(pages.flatMap((page) => page.items).map((entry) => [entry.id, entry]));
  const entries = [...entriesById.values()].sort(compareNewestFirst).slice(0, PAGE_SIZE);
  const lastEntry = entries[PAGE_SIZE - 1];
  return {
    items: entries.map(toVisit),
    nextCursor: lastEntry ? [lastEntry.businessDate, lastEntry.at, lastEntry.id] : null,
  };
}
