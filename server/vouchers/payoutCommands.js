import { DomainError } from '../../domain/errors.js';
import { allocateAmount, compareAmounts, isPositiveAmount, sumAmounts } from '../../domain/money.js';
import { queryReceivableVouchers } from '../../domain/queries/vouchers.js';
import { payoutScopeSchema, recordPayoutSchema, voucherPayoutSchema } from '../../domain/vouchers/schemas.js';
import { isReceivable } from '../../domain/vouchers/voucher.js';
import { getPostingDate } from '../ledger/postLedgerEntry.js';
import { postPayout } from './postPayout.js';

const MAX_VOUCHERS_PER_PAYOUT = 2000;

async function loadPayoutScope({ documents }, { storeId, platform, endDate }) {
  const vouchers = await documents.list({
    ...queryReceivableVouchers({ storeId, platform, endDate }),
    limit: MAX_VOUCHERS_PER_PAYOUT + 1,
  });
  if (vouchers.length > MAX_VOUCHERS_PER_PAYOUT) {
    throw new DomainError('PAYOUT_TOO_LARGE', `more than ${MAX_VOUCHERS_PER_PAYOUT} vouchers up to ${endDate}`, {
      field: 'endDate',
      limit: MAX_VOUCHERS_PER_PAYOUT,
    });
  }
  return { vouchers, expectedAmount: sumAmounts(vouchers.map((voucher) => voucher.settleValue)) };
}

async function handlePreviewPayout(context, input) {
  const { vouchers, expectedAmount } = await loadPayoutScope(context, input);
  return { voucherCount: vouchers.length, expectedAmount };
}

/** A difference between the amount received and the amount expected is spread over the vouchers by their values. */
async function handleRecordPayout(context, input) {
  const { vouchers, expectedAmount } = await loadPayoutScope(context, input);
  if (vouchers.length === 0) {
    throw new DomainError('NOTHING_RECEIVABLE', `${input.platform} has no receivable up to ${input.endDate}`, {
      field: 'endDate',
    });
  }
  if (compareAmounts(expectedAmount, input.expectedAmount) !== 0) {
    throw new DomainError('RECEIVABLE_CHANGED', `receivable ${expectedAmount} is not ${input.expectedAmount}`, {
      amount: expectedAmount,
    });
  }
  const weightField = isPositiveAmount(expectedAmount) ? 'settleValue' : 'faceValue';
  const amounts = allocateAmount({ amount: input.amount, weights: vouchers.map((voucher) => voucher[weightField]) });
  postPayout(context, {
    payouts: vouchers.map((voucher, index) => ({ voucher, amount: amounts[index] })),
    businessDate: await getPostingDate(context),
  });
  return { voucherCount: vouchers.length };
}

async function handleRecordVoucherPayout(context, { storeId, code, amount }) {
  const voucher = await context.documents.getRequired(`vouchers/${code}`, { storeId });
  if (!isReceivable(voucher)) {
    throw new DomainError('VOUCHER_NOT_RECEIVABLE', `voucher ${code} is not redeemed, or is paid out`, { code });
  }
  postPayout(context, { payouts: [{ voucher, amount }], businessDate: await getPostingDate(context) });
}

const access = 'voucher.manage';

export const previewPayout = { access, schema: payoutScopeSchema, handler: handlePreviewPayout };
export const recordPayout = { access, schema: recordPayoutSchema, handler: handleRecordPayout };
export const recordVoucherPayout = { access, schema: voucherPayoutSchema, handler: handleRecordVoucherPayout };
