import { listArchivedEntries } from './listArchivedEntries.js';

const PAGE_SIZE = 30;

/**
 * `{ items, nextCursor }`: the member's archived `settle` and `reversal` ledger entries in every store, newest first.
 * A cursor is `[businessDate, at, id]`; without one the list starts at the newest archived entry.
 */
export function listArchivedMemberVisits({ documents }, { memberId, cursor }) {
  return listArchivedEntries(documents, { memberId, hasMember: true }, { cursor, pageSize: PAGE_SIZE });
}
