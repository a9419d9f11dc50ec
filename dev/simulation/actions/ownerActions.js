import { defineAction } from './defineAction.js';

function listPendingRequests({ journal }) {
  const reviews = [...journal.entries.values()].filter(({ commandName }) => commandName === 'reviewRequest');
  const reviewedIds = new Set(reviews.map(({ input }) => input.requestId));
  return journal
    .listAcknowledged('transferStock', 'applyDiscount', 'giftGoods')
    .filter(({ result }) => result.requestId && !reviewedIds.has(result.requestId))
    .slice(-3);
}

function reviewRequest({ submitForm, random }, { input, result }) {
  const decision = random.chance(0.7) ? 'approved' : 'rejected';
  return submitForm('reviewRequest', {
    storeId: input.storeId,
    requestId: result.requestId,
    decision,
    comment: 'Seen',
  });
}

function listCashiers({ environment }) {
  return environment.stores.flatMap((store) => store.staff).filter(({ roleId }) => roleId === 'cashier');
}

function setRole({ submitForm }, { id, name, storeIds }, roleId) {
  return submitForm('updateStaff', { userId: id, name, storeIds, roleId });
}

function revokeAccess(view, cashier) {
  view.journal.countFault('accessRevoked');
  return view.random.chance(0.5)
    ? setRole(view, cashier, 'coach')
    : view.submitForm('deactivateStaff', { userId: cashier.id });
}

async function restoreAccess(view) {
  const cashiers = listCashiers(view);
  const users = await view.environment.documents.getAll(cashiers.map(({ id }) => `users/${id}`));
  const index = users.findIndex(({ active, roleId }) => !active || roleId !== 'cashier');
  if (index === -1) return;
  if (users[index].active) await setRole(view, cashiers[index], 'cashier');
  else await view.submitForm('reactivateStaff', { userId: cashiers[index].id });
}

export const ownerActions = [
  defineAction(6, listPendingRequests, reviewRequest),
  defineAction(1, listCashiers, revokeAccess),
  { weight: 6, runAction: restoreAccess },
  defineAction(
    0.5,
    ({ journal }) => journal.listAcknowledged('closeDay').slice(-3),
    ({ submitForm }, { input }) => submitForm('reopenDay', { ...input, reason: 'A bill was wrong' }),
  ),
];
