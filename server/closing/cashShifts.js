import { calculateCashCount } from '../../domain/closing/cashShift.js';
import {
  CASH_ACCESS,
  cashShiftsSchema,
  countCashShiftSchema,
  openCashShiftSchema,
  recordCashMovementSchema,
} from '../../domain/closing/schemas.js';
import { DomainError } from '../../domain/errors.js';
import { ZERO_AMOUNT } from '../../domain/money.js';
import { queryCashShifts, queryEntriesPostedSince } from '../../domain/queries/closing.js';
import { createChainReader } from '../core/chainDocuments.js';
import { collectDocuments } from '../core/collectDocuments.js';
import { getPostingDate } from '../ledger/postLedgerEntry.js';
import { recordException } from '../ledger/recordException.js';

const MAX_MOVEMENTS_PER_SHIFT = 200;

/** A store has one drawer, and so at most one open shift. */
export async function findOpenCashShift(documents, storeId) {
  const [shift = null] = await documents.list(queryCashShifts({ storeId, status: 'open' }));
  return shift;
}

async function loadOpenShift({ documents }, { storeId, shiftId }) {
  const shift = await documents.getRequired(`cashShifts/${shiftId}`, { storeId });
  if (shift.status !== 'open') throw new DomainError('CASH_SHIFT_COUNTED', `cash shift ${shiftId} is already counted`);
  return shift;
}

async function handleOpenCashShift(context, { storeId, openingFloat }) {
  const { documents, services, user, now } = context;
  const openShift = await findOpenCashShift(documents, storeId);
  if (openShift) {
    throw new DomainError('CASH_SHIFT_ALREADY_OPEN', `cash shift ${openShift.id} is open (storeId=${storeId})`, {
      name: openShift.openedByName,
    });
  }
  const shiftId = services.generateId();
  documents.create(`cashShifts/${shiftId}`, {
    storeId,
    businessDate: await getPostingDate(context),
    status: 'open',
    openingFloat,
    openedAt: now,
    openedBy: user.id,
    openedByName: user.name,
    movements: [],
    closedAt: null,
  });
  return { shiftId };
}

async function handleRecordCashMovement(context, input) {
  const { documents, requestId, user, now } = context;
  const { kind, amount, reason } = input;
  const shift = await loadOpenShift(context, input);
  if (shift.movements.length >= MAX_MOVEMENTS_PER_SHIFT) {
    throw new DomainError('TOO_MANY', `cash shift ${shift.id} has ${MAX_MOVEMENTS_PER_SHIFT} movements`, {
      limit: MAX_MOVEMENTS_PER_SHIFT,
    });
  }
  const movement = { id: requestId, kind, amount, reason, at: now, byUserName: user.name };
  documents.update(`cashShifts/${shift.id}`, { movements: [...shift.movements, movement] });
  if (kind === 'pay_out') recordException(context, { kind, amount, reason, businessDate: shift.businessDate });
}

async function handleCountCashShift(context, input) {
  const { documents, services, chainId, user, now } = context;
  const { storeId, countedAmount, note } = input;
  const openShift = await loadOpenShift(context, input);
  // Read outside the transaction, so that no sale waits for a count.
  const entries = await collectDocuments(
    createChainReader(services.firestore, chainId),
    queryEntriesPostedSince({ storeId, startAt: openShift.openedAt }),
  );
  const changes = {
    ...calculateCashCount({ shift: { ...openShift, closedAt: now }, entries, countedAmount }),
    status: 'counted',
    closedAt: now,
    closedBy: user.id,
    closedByName: user.name,
    note,
  };
  documents.update(`cashShifts/${openShift.id}`, changes);
  if (changes.variance !== ZERO_AMOUNT) {
    // The variance is listed under the person who ran the drawer, whoever counted it.
    recordException(context, {
      kind: 'cash_variance',
      amount: changes.variance,
      reason: note || null,
      businessDate: openShift.businessDate,
      userId: openShift.openedBy,
      userName: openShift.openedByName,
    });
  }
  return { shift: { ...openShift, ...changes } };
}

/** An open shift holds no sales figure, which keeps the count blind. */
async function handleListCashShifts({ documents }, { storeId, cursor }) {
  const [page, openShift] = await Promise.all([
    documents.listPage(queryCashShifts({ storeId, status: 'counted' }), { cursor }),
    findOpenCashShift(documents, storeId),
  ]);
  return { ...page, openShift };
}

const access = CASH_ACCESS;
export const openCashShift = { access, schema: openCashShiftSchema, handler: handleOpenCashShift };
export const recordCashMovement = { access, schema: recordCashMovementSchema, handler: handleRecordCashMovement };
export const countCashShift = { access, schema: countCashShiftSchema, handler: handleCountCashShift };
export const listCashShifts = { access, schema: cashShiftsSchema, handler: handleListCashShifts };
