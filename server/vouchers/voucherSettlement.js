import { DomainError } from '../../domain/errors.js';
import { compareAmounts } from '../../domain/money.js';
import { buildStatusFields } from '../../domain/vouchers/voucher.js';
import { loadUsableVoucher } from './loadUsableVoucher.js';

function assertVoucherCanPay({ code, faceValue, packageId }, payment, session) {
  if (compareAmounts(payment.amount, faceValue) > 0) {
    throw new DomainError('VOUCHER_VALUE_EXCEEDED', `amount ${payment.amount} exceeds faceValue ${faceValue}`, {
      code,
      amount: faceValue,
    });
  }
  if (packageId && session.package?.voucherCode !== code) {
    throw new DomainError('VOUCHER_FOR_TABLE_TIME', `voucher ${code} is not the package of session ${session.id}`, {
      code,
    });
  }
}

function assertPackagePaidByVoucher(session, payments) {
  const { voucherCode: code, price } = session.package ?? {};
  if (!code) return;
  if (!payments.some((payment) => payment.voucherCode === code && compareAmounts(payment.amount, price) === 0)) {
    throw new DomainError('PACKAGE_VOUCHER_REQUIRED', `voucher ${code} must pay the package price ${price}`, {
      code,
      amount: price,
    });
  }
}

async function redeemVoucher(context, session, payment) {
  const { documents, store, now } = context;
  const voucher = await loadUsableVoucher(context, payment.voucherCode);
  assertVoucherCanPay(voucher, payment, session);
  documents.update(`vouchers/${voucher.code}`, {
    ...buildStatusFields({ status: 'redeemed', store, at: now }),
    redeemedAt: now,
    sessionId: session.id,
  });
  return { ...payment, voucherCode: voucher.code, platform: voucher.platform, settleValue: voucher.settleValue };
}

/**
 * Redeems the vouchers among `payments`, which have passed `validatePayments`, in the settle transaction. Returns all
 * the payments, each voucher's with its `platform` and `settleValue`.
 */
export async function redeemVouchers(context, { session, payments }) {
  const settledPayments = [];
  for (const payment of payments) {
    settledPayments.push(payment.method === 'voucher' ? await redeemVoucher(context, session, payment) : payment);
  }
  assertPackagePaidByVoucher(session, settledPayments);
  return settledPayments;
}

/** Makes the vouchers of a reversed settlement unused again. One that the platform has paid out blocks the reversal. */
export async function restoreVouchers({ documents, store, now }, { payments }) {
  for (const { voucherCode: code } of payments.filter(({ method }) => method === 'voucher')) {
    const { settledAt } = await documents.getRequired(`vouchers/${code}`);
    if (settledAt !== null) {
      throw new DomainError('VOUCHER_PAID_OUT', `voucher ${code} was paid out at ${settledAt}`, { code, settledAt });
    }
    documents.update(`vouchers/${code}`, {
      ...buildStatusFields({ status: 'unused', store, at: now }),
      redeemedAt: null,
      sessionId: null,
    });
  }
}
