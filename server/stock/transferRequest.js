import { DomainError } from '../../domain/errors.js';
import { transferStockSchema } from '../../domain/stock/schemas.js';
import { getStoreDate } from '../../domain/time.js';
import { createRequest } from '../approvals/createRequest.js';
import { loadActiveWarehouse, loadQuantities, loadStoreWarehouse, loadTrackedLines } from './loadStockDocuments.js';
import { applyStockMoves, writeStockMove } from './postStockMoves.js';

/** Reading the source levels in the transaction makes concurrent approvals of the same goods run one after the other. */
async function assertSourceQuantities(context, warehouseId, lines) {
  const goodsIds = lines.map((line) => line.goodsId);
  const quantities = await loadQuantities(context, warehouseId, goodsIds);
  const index = lines.findIndex((line, lineIndex) => line.qty > quantities[lineIndex]);
  if (index === -1) return;
  const { goodsId, name, qty } = lines[index];
  throw new DomainError(
    'INSUFFICIENT_STOCK',
    `qty ${qty} of goods ${goodsId} exceeds level ${quantities[index]} (warehouseId=${warehouseId})`,
    { field: `lines.${index}.qty`, name, availableQty: Math.max(quantities[index], 0) },
  );
}

/** Runs when the transfer is requested and again when it is approved. */
async function validateTransfer(context, { fromWarehouseId, toWarehouseId, lines }) {
  const from = await loadStoreWarehouse(context, fromWarehouseId);
  const to = await loadActiveWarehouse(context, toWarehouseId);
  if (!(await context.documents.getRequired(`stores/${to.storeId}`)).active) {
    throw new DomainError('WAREHOUSE_INACTIVE', `store ${to.storeId} of warehouse ${to.id} is not active`);
  }
  const trackedLines = await loadTrackedLines(context, lines);
  await assertSourceQuantities(context, from.id, trackedLines);
  return { from, to, trackedLines };
}

async function handleTransferStock(context, input) {
  const { fromWarehouseId, toWarehouseId, note } = input;
  const { from, to, trackedLines } = await validateTransfer(context, input);
  const lines = trackedLines.map((line) => ({
    ...line,
    moveId: writeStockMove(context, { kind: 'transfer', ...line, from, to, status: 'pending', note }),
  }));
  const payload = { fromWarehouseId, toWarehouseId, lines, note };
  return { requestId: createRequest(context, { kind: 'transfer', payload }) };
}

function setMoveStatus({ documents, store, now }, lines, status) {
  for (const { moveId } of lines) {
    documents.update(`stockMoves/${moveId}`, { status, at: now, businessDate: getStoreDate(store, now) });
  }
}

async function approveTransfer(context, { payload }) {
  const { from, to } = await validateTransfer(context, payload);
  setMoveStatus(context, payload.lines, 'approved');
  applyStockMoves(
    context,
    payload.lines.map((line) => ({ ...line, from, to })),
  );
}

async function rejectTransfer(context, { payload }) {
  setMoveStatus(context, payload.lines, 'rejected');
}

export const transferStock = { access: 'stock.manage', schema: transferStockSchema, handler: handleTransferStock };
export const transferRequest = { approve: approveTransfer, reject: rejectTransfer };
