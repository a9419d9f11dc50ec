import { BILL_ACCESS, BILL_LIST_ACCESS, canReadBill, PAST_BILLS_ACCESS } from '../../domain/checkout/billAccess.js';
import { getBillStatus } from '../../domain/checkout/billStatus.js';
import { listBillHistorySchema, listBillsSchema, sessionKeySchema } from '../../domain/checkout/schemas.js';
import { DomainError } from '../../domain/errors.js';
import { queryClosedSessions } from '../../domain/queries/checkout.js';
import { queryAuditLog } from '../../domain/queries/core.js';
import { normalizeSearchTerm } from '../../domain/searchTerm.js';
import { getStoreDate } from '../../domain/time.js';
import { findArchivedSession } from '../archive/findArchivedSession.js';
import { assertAccess, createPermissionError } from '../core/authorize.js';

async function loadReadableSession(context, sessionId) {
  const { documents, store, user, now } = context;
  const session = (await documents.get(`sessions/${sessionId}`)) ?? (await findArchivedSession(context, sessionId));
  if (session?.storeId !== store.id) {
    throw new DomainError('NOT_FOUND', `session ${sessionId} does not exist (storeId=${store.id})`);
  }
  if (!canReadBill(user, session, now)) throw createPermissionError(`user ${user.id} may not read ${sessionId}`);
  return session;
}

async function handleGetBill(context, { sessionId }) {
  const { searchTerms, appliedRequestIds, orderLines, payments, ...session } = await loadReadableSession(
    context,
    sessionId,
  );
  return { session };
}

function toBillSummary(session) {
  const { id, tableLabel, member, closedAt, receipt, reversal, closure } = session;
  return {
    id,
    status: getBillStatus(session),
    tableLabel,
    memberName: member?.name ?? null,
    closedAt,
    receiptNumber: receipt?.number ?? reversal?.receiptNumber ?? null,
    amount: receipt?.amountDue ?? closure?.amount ?? reversal.amount,
    methods: [...new Set(receipt?.payments.map(({ method }) => method))],
  };
}

/** Without `date`, lists today's bills and those that posted to a later date because today was closed. */
async function handleListBills({ documents, store, user, now }, { date, searchText, cursor }) {
  const today = getStoreDate(store, now);
  if (date && date < today) assertAccess(user, PAST_BILLS_ACCESS);
  const spec = queryClosedSessions({
    storeId: store.id,
    startDate: date ?? today,
    endDate: date,
    searchTerm: normalizeSearchTerm(searchText) || undefined,
  });
  const { items, nextCursor } = await documents.listPage(spec, { cursor });
  return { items: items.map(toBillSummary), nextCursor };
}

async function handleListBillHistory(context, { storeId, sessionId, cursor }) {
  await loadReadableSession(context, sessionId);
  const { items, nextCursor } = await context.documents.listPage(queryAuditLog({ storeId, sessionId }), { cursor });
  return {
    items: items.map(({ id, commandName, userName, at, input, details }) => ({
      id,
      commandName,
      userName,
      at: details.occurredAt ?? at,
      qty: input.qty ?? null,
      reason: input.reason ?? input.comment ?? null,
      decision: input.decision ?? null,
      details,
    })),
    nextCursor,
  };
}

export const billQueries = {
  getBill: { access: BILL_ACCESS, schema: sessionKeySchema, handler: handleGetBill },
  listBills: { access: BILL_LIST_ACCESS, schema: listBillsSchema, handler: handleListBills },
  listBillHistory: { access: BILL_ACCESS, schema: listBillHistorySchema, handler: handleListBillHistory },
};
