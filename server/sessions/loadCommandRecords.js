import { DomainError } from '../../domain/errors.js';
import { applyPricesAt } from '../../domain/priceHistory.js';
import { isLateArrival } from '../../domain/sessions/occurredAt.js';
import { loadSessionMember } from '../members/loadSessionMember.js';
import { loadSessionPackage } from '../vouchers/loadSessionPackage.js';

/** Goods that were served during an outage stay billable if they were deactivated meanwhile. */
async function loadGoods({ documents, now }, { goodsId, occurredAt }) {
  const goods = await documents.getRequired(`goods/${goodsId}`);
  if (!goods.active && !isLateArrival(occurredAt, now)) {
    throw new DomainError('GOODS_NOT_ON_SALE', `goods ${goodsId} is not active`, { name: goods.name });
  }
  return goods;
}

async function loadAvailableCoach({ documents, store }, coachId) {
  const [coach, assignment] = await documents.getAll([`coaches/${coachId}`, `coachAssignments/${coachId}`]);
  if (!coach?.active || !coach.storeIds.includes(store.id)) {
    throw new DomainError('COACH_UNAVAILABLE', `user ${coachId} is not an active coach of store ${store.id}`);
  }
  if (assignment) {
    throw new DomainError('COACH_BUSY', `coach ${coachId} serves session ${assignment.sessionId}`, {
      name: coach.name,
    });
  }
  return coach;
}

/** The server's own record for each id in `input`, in the shape that `applySessionCommand` takes. */
export async function loadCommandRecords(context, input) {
  const { documents, store, user } = context;
  const { tableId, goodsId, coachId, memberId, packageId, voucherCode, occurredAt } = input;
  return {
    store,
    openedBy: { id: user.id, name: user.name },
    table: tableId
      ? applyPricesAt(await documents.getRequired(`tables/${tableId}`, { storeId: store.id }), occurredAt)
      : null,
    goods: goodsId ? await loadGoods(context, input) : null,
    coach: coachId ? applyPricesAt(await loadAvailableCoach(context, coachId), occurredAt) : null,
    member: memberId ? await loadSessionMember(context, memberId) : null,
    sessionPackage: packageId || voucherCode ? await loadSessionPackage(context, input) : null,
  };
}
