import { DomainError } from '../../domain/errors.js';
import {
  counterVoucherSchema,
  refundVoucherSchema,
  storeVoucherSchema,
  voucherSchema,
} from '../../domain/vouchers/schemas.js';
import { buildStatusFields, buildVoucher, getDealFields } from '../../domain/vouchers/voucher.js';
import { recordException } from '../ledger/recordException.js';
import { loadUsableVoucher } from './loadUsableVoucher.js';

const COUNTER_ACCESS = ['table.operate', 'table.settle'];

function toCheckedVoucher({ code, platform, faceValue, packageId, dealName = null }) {
  return { code, platform, faceValue, packageId, dealName };
}

async function loadDeal({ documents }, dealId) {
  return dealId && documents.getRequired(`deals/${dealId}`);
}

async function createVoucher({ documents, store, now }, { code, ...terms }) {
  if (await documents.get(`vouchers/${code}`)) {
    throw new DomainError('VOUCHER_EXISTS', `voucher ${code} already exists`, { field: 'code', code });
  }
  const voucher = buildVoucher({ code, ...terms, store, at: now });
  documents.create(`vouchers/${code}`, voucher);
  return toCheckedVoucher(voucher);
}

async function handleCheckVoucher(context, { code }) {
  return toCheckedVoucher(await loadUsableVoucher(context, code));
}

async function handleAddVoucher(context, input) {
  return createVoucher(context, { ...input, deal: await loadDeal(context, input.dealId) });
}

/** The values come from the deal, so a cashier cannot choose what a voucher is worth. */
async function handleRecordCounterVoucher(context, { code, dealId }) {
  const deal = await loadDeal(context, dealId);
  if (!deal.active) throw new DomainError('DEAL_WITHDRAWN', `deal ${dealId} is not active`, { name: deal.name });
  const { platform, faceValue, settleValue } = deal;
  recordException(context, { kind: 'counter_voucher', subject: code, amount: faceValue });
  return createVoucher(context, { code, platform, faceValue, settleValue, deal, isCounterEntry: true });
}

async function handleCorrectVoucher(context, { code, platform, faceValue, settleValue, dealId }) {
  await loadUsableVoucher(context, code);
  const dealFields = getDealFields(await loadDeal(context, dealId));
  context.documents.update(`vouchers/${code}`, { platform, faceValue, settleValue, ...dealFields });
}

async function handleRefundVoucher(context, { code, reason }) {
  const { documents, store, now } = context;
  await loadUsableVoucher(context, code);
  documents.update(`vouchers/${code}`, {
    ...buildStatusFields({ status: 'refunded', store, at: now }),
    refundReason: reason,
  });
}

export const checkVoucher = {
  access: [...COUNTER_ACCESS, 'voucher.manage'],
  schema: storeVoucherSchema,
  handler: handleCheckVoucher,
};
export const recordCounterVoucher = {
  access: COUNTER_ACCESS,
  schema: counterVoucherSchema,
  handler: handleRecordCounterVoucher,
};
export const addVoucher = { access: 'voucher.manage', schema: voucherSchema, handler: handleAddVoucher };
export const correctVoucher = { access: 'voucher.manage', schema: voucherSchema, handler: handleCorrectVoucher };
export const refundVoucher = { access: 'voucher.manage', schema: refundVoucherSchema, handler: handleRefundVoucher };
